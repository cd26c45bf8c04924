import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { CoverPattern, ProjectCover } from '../../api/schema.gen';
import { brandColors, coverColors } from '../../theme';

function repeatPath(count: number, drawSegment: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawSegment(index)).join('');
}

/** Drawn in a 360×120 box, in translucent white over the cover's color. */
const patterns: Record<CoverPattern, ReactNode> = {
  circles: (
    <>
      <Circle cx={153} cy={78} r={55} fill="none" strokeWidth={7} />
      <Circle cx={275} cy={70} r={49} fill="none" strokeWidth={7} />
      <Circle cx={261} cy={88} r={22} fill="none" strokeWidth={7} />
      <Circle cx={307} cy={32} r={31} />
      <Circle cx={338} cy={50} r={32} />
    </>
  ),
  waves: (
    <Path
      d={repeatPath(5, (row) => `M${-row * 18} ${8 + row * 26}q30-24 60 0${'t60 0'.repeat(7)}`)}
      fill="none"
      strokeWidth={7}
    />
  ),
  stripes: (
    <Path
      d={repeatPath(7, (index) => `M${40 + index * 46} 120l90-120h${6 + index * 4}l-90 120z`)}
    />
  ),
  dots: (
    <Path
      d={repeatPath(
        75,
        (index) =>
          `M${(index % 15) * 26 + (Math.floor(index / 15) % 2) * 13} ${Math.floor(index / 15) * 24 + 12}h0.1`,
      )}
      strokeWidth={9}
      strokeLinecap="round"
    />
  ),
  grid: (
    <>
      <Path
        d={repeatPath(15, (index) => `M${index * 24 + 12} 0v120M0 ${index * 24}h360`)}
        strokeWidth={2}
      />
      <Path d="M204 48h24v24h-24zM252 24h24v24h-24zM276 72h24v24h-24zM324 48h24v24h-24z" />
    </>
  ),
  peaks: (
    <>
      <Path d="M20 120L130 44l58 42 74-56 98 62v28z" />
      <Path d="M110 120l96-58 52 32 62-42 40 26v42z" />
      <Circle cx={196} cy={40} r={10} />
    </>
  ),
};

export function Cover({ cover, style }: { cover: ProjectCover; style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: coverColors[cover.color] }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 120" preserveAspectRatio="xMaxYMid slice">
        <G
          fill={brandColors.white}
          fillOpacity={0.16}
          stroke={brandColors.white}
          strokeOpacity={0.22}
          strokeWidth={0}
        >
          {patterns[cover.pattern]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });
