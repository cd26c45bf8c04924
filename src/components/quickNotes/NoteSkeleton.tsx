import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Skeleton, SkeletonBlock } from '../ui';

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

export function NoteListSkeleton() {
  return (
    <Skeleton>
      {[1, 2, 3].map((key) => (
        <Card key={key} style={styles.card}>
          <SkeletonBlock width="55%" height={20} />
          <SkeletonBlock width="100%" height={14} />
          <SkeletonBlock width="80%" height={14} />
          <SkeletonBlock width="40%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, padding: spacing.gutter },
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
