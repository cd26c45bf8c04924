import { View } from 'react-native';

import { spacing } from '../../theme';

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={{ height: spacing.md }} />;
}
