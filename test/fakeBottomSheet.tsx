import { useImperativeHandle } from 'react';
import { ScrollView, TextInput } from 'react-native';

/** Opens and closes without the layout events and animations that Jest does not have. */
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
