import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../ui';

export function IncompleteListNotice() {
  return (
    <Text variant="secondary" color="textSecondary" align="center" style={styles.notice}>
      Showing what’s saved on this phone, so this list may be incomplete.
    </Text>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.gutter } });
