import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { sizes, spacing } from '../../theme';
import { Avatar, HeaderBar, HeaderTitle, IconButton, Logo, Touchable, Wordmark } from '../ui';

interface HomeHeaderProps {
  /** Replaces the logo and wordmark. */
  title?: string;
}

export function HomeHeader({ title }: HomeHeaderProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();

  return (
    <HeaderBar>
      <View style={styles.brand}>
        {title ? (
          <HeaderTitle title={title} />
        ) : (
          <>
            <Logo size={26} />
            <Wordmark size="title" />
          </>
        )}
      </View>
      <IconButton
        icon="search-outline"
        label="Search"
        size={22}
        onPress={() => navigation.navigate('Search', {})}
      />
      <Touchable
        aria-label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.account}
      >
        <Avatar user={user} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  brand: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  account: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 6,
  },
});
