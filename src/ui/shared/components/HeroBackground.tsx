import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { opacities, useTheme } from '../theme';

const PITCH_DRAWINGS = {
  /** A penalty area at the right edge, for the top of a screen. */
  side: {
    viewBox: '0 0 390 150',
    preserveAspectRatio: 'xMaxYMin meet',
    path: 'M390 4H290V146H390M390 40H356V110H390M290 42a40 40 0 0 0 0 66M318 74v2',
  },
  /** A goal line with its corners and penalty area, for a whole screen. */
  end: {
    viewBox: '0 0 390 2000',
    preserveAspectRatio: 'xMidYMin slice',
    path: 'M20 2000V60H370V2000M98 60V124H292V60M152 60V86H238V60M164 124a38 38 0 0 0 62 0M20 76a16 16 0 0 0 16-16M354 60a16 16 0 0 0 16 16',
  },
};

/** Fills its parent with the brand gradient and faint pitch lines. */
export function HeroBackground({ pitch }: { pitch: keyof typeof PITCH_DRAWINGS }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { path, ...viewport } = PITCH_DRAWINGS[pitch];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.heroStart} />
            <Stop offset="1" stopColor={colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...viewport}>
        <Path
          d={path}
          fill="none"
          stroke={colors.onHero}
          strokeOpacity={opacities.pitchLine}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
