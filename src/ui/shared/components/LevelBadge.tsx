import { SKILL_LEVELS, type SkillLevel } from '@sidefoot/api-contract/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../theme';
import { Badge } from './Badge';

/** Five rising bars, of which `level` are filled. */
export function LevelBars({ level }: { level: SkillLevel }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={19} height={12}>
      {SKILL_LEVELS.map((barLevel, index) => (
        <Rect
          key={barLevel}
          x={index * 4}
          y={8 - index * 2}
          width={3}
          height={4 + index * 2}
          rx={1}
          fill={barLevel <= level ? colors.primary : colors.inactive}
        />
      ))}
    </Svg>
  );
}

export function LevelBadge({ level }: { level: SkillLevel }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.levels.${level}`)} leading={<LevelBars level={level} />} />;
}
