import type { ItemServices } from '../itemServices';
import { attachmentOpener } from './attachmentOpener';
import { attachmentPicker } from './attachmentPicker';
import { DateTimePicker } from './DateTimePicker';

export const nativeItemServices: ItemServices = {
  DateTimePicker,
  attachmentPicker,
  attachmentOpener,
};
