import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors, useTheme } from '../../theme';
import { Text } from './Text';

/** The check, dot and ring, in a 24×72 box, for use inside an `Svg`. */
export function LogoMarks() {
  return (
    <>
      <Path
        d="M3 12l6.5 6.5L22 4"
        fill="none"
        stroke={brandColors.check}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={12} cy={36} r={8.5} fill={brandColors.dot} />
      <Circle cx={12} cy={60} r={7} fill="none" stroke={brandColors.ring} strokeWidth={5} />
    </>
  );
}

export function Logo({ size = 80 }: { size?: number }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 -4 80 80">
      <LogoMarks />
      <Path
        d="M37 12h38M37 36h27M37 60h34"
        stroke={colors.text}
        strokeWidth={9}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Wordmark({ size = 'headline' }: { size?: 'headline' | 'title' }) {
  return (
    <Text
      role="heading"
      aria-label="Tercet"
      variant={size}
      weight="semiBold"
      allowFontScaling={false}
      style={styles.wordmark}
    >
      TERCET
    </Text>
  );
}

const styles = StyleSheet.create({ wordmark: { letterSpacing: 5 } });
