import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';

interface NextPageFooterProps {
  isFetching: boolean;
  hasFailed: boolean;
  onRetry: () => void;
}

/** Ends a paged list while its next page is loading or has failed. */
export function NextPageFooter({ isFetching, hasFailed, onRetry }: NextPageFooterProps) {
  if (isFetching) return <Spinner style={styles.spinner} />;
  return hasFailed ? <TextButton label="Couldn’t load more. Retry" onPress={onRetry} /> : null;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.gutter } });
