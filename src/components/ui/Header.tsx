import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { HeaderBar } from './HeaderBar';
import { HeaderTitle } from './HeaderTitle';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  subtitleIcon?: IconName;
  actions?: ReactNode;
}

export function Header({ title, subtitle, subtitleIcon, actions, children }: HeaderProps) {
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {!!title && <HeaderTitle title={title} />}
        {!!subtitle && (
          <View style={styles.subtitleRow}>
            {subtitleIcon && <Icon name={subtitleIcon} size={12} />}
            <Text
              variant="metadata"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          </View>
        )}
        {children}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
});
