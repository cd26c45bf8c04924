import { StyleSheet, Text, View } from 'react-native';

import { useAvatarColorStore } from '../../stores/avatarColors';
import { brandColors, fonts, getAvatarColor, radii } from '../../theme';
import { getInitials } from '../../utils/text';

export interface AvatarUser {
  id: string;
  displayName: string;
}

/** Decorative: the name appears beside it or in the label of its control. */
export function Avatar({ user, size = 32 }: { user: AvatarUser; size?: number }) {
  const assignedColor = useAvatarColorStore((state) => state.colorsByUserId.get(user.id));
  const backgroundColor = assignedColor ?? getAvatarColor(user.id);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.round(size * 0.39) }]}
      >
        {getInitials(user.displayName)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  initials: { color: brandColors.navy, fontFamily: fonts.bold },
});
