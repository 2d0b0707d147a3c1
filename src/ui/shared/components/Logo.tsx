import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme';

const LETTER_PATH = 'M26 71h27a10.5 10.5 0 0 0 0-21H36a10.5 10.5 0 0 1 0-21h9';
const BALL_PANELS_PATH =
  'M66 24.4L70.37 27.58L68.7 32.72L63.3 32.72L61.63 27.58ZM66 21.6L62.37 19.04A10.6 10.6 0 0 1 69.63 19.04ZM73.04 26.71L74.35 22.47A10.6 10.6 0 0 1 76.59 29.37ZM70.35 34.99L74.79 34.93A10.6 10.6 0 0 1 68.92 39.19ZM61.65 34.99L63.08 39.19A10.6 10.6 0 0 1 57.21 34.93ZM58.96 26.71L55.41 29.37A10.6 10.6 0 0 1 57.65 22.47Z';

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.logoBackground} />
      <Path
        d={LETTER_PATH}
        fill="none"
        stroke={colors.onHero}
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Circle cx={66} cy={29} r={12} fill={colors.onHero} />
      <Path d={BALL_PANELS_PATH} fill={colors.logoBackground} />
    </Svg>
  );
}
