import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';

import { iconSizes, useTheme, type ColorName } from '../theme';
import { ICON_GLYPHS } from './iconGlyphs';

export type IconName = keyof typeof ICON_GLYPHS;

const MaterialDesignIcon = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcon aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />
  );
}
