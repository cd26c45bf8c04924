import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../src/services/itemServices';

/** Tests choose a date or time with `fireEvent.changeText`. */
function DateTimePicker({ label, value, onChange }: DateTimePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function createFakeItemServices() {
  return {
    DateTimePicker,
    attachmentPicker: {
      pickFiles: jest.fn().mockResolvedValue([]),
      pickPhotos: jest.fn().mockResolvedValue([]),
      takePhoto: jest.fn().mockResolvedValue([]),
      getPendingPhoto: jest.fn().mockResolvedValue([]),
    },
    attachmentOpener: { openFile: jest.fn().mockResolvedValue(undefined) },
  };
}
