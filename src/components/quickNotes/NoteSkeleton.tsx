import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../ui';

const LINE_WIDTHS = ['100%', '92%', '96%', '60%'] as const;

export function NoteSkeleton() {
  return (
    <Skeleton>
      <View style={styles.lines}>
        <SkeletonBlock width="70%" height={32} />
        {LINE_WIDTHS.map((width) => (
          <SkeletonBlock key={width} width={width} height={16} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ lines: { gap: spacing.md, padding: spacing.gutter } });
