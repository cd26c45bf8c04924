import { useImperativeHandle } from 'react';
import { FlatList, ScrollView, SectionList, TextInput, View } from 'react-native';

/** Opens and closes without the layout events and animations that Jest does not have. */
export default function BottomSheet({ ref, onClose, children }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  return children;
}

export const BottomSheetView = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetFlatList = FlatList;
export const BottomSheetSectionList = SectionList;
export const BottomSheetTextInput = TextInput;
