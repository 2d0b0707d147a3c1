import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { AppText } from '../components/AppText';
import { sizes, spacing, useTheme } from '../theme';
import type { MapMarker } from './MapViewProps';

const BUBBLE_TOP = 8;
const BUBBLE_HEIGHT = 28;
/** A marker becomes a bitmap before its text can be measured, so the width is estimated. */
const CHARACTER_WIDTH = 7;

function Pin(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={30} height={38}>
      <Path
        d="M15 37C7 27 2 21 2 14a13 13 0 0 1 26 0c0 7-5 13-13 23z"
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <Circle cx={15} cy={14} r={4.5} fill={colors.surface} />
    </Svg>
  );
}

/** Its bottom center marks the position. An approximate marker is dashed and has no tip. */
export function MarkerGraphic({
  marker: { text, isSelected, isApproximate },
}: {
  marker: MapMarker;
}): ReactNode {
  const { colors } = useTheme();
  if (text === undefined) {
    return <Pin />;
  }
  const width = text.length * CHARACTER_WIDTH + spacing.xl;
  const paint = isSelected
    ? { fill: colors.primary, stroke: colors.primary }
    : { fill: colors.surface, stroke: colors.textSecondary };
  return (
    <View collapsable={false}>
      <Svg width={width} height={sizes.touchTarget}>
        <Rect
          {...paint}
          x={1}
          y={BUBBLE_TOP}
          width={width - 2}
          height={BUBBLE_HEIGHT}
          rx={BUBBLE_HEIGHT / 2}
          strokeDasharray={isApproximate ? [4, 3] : undefined}
        />
        {!isApproximate && (
          <Path {...paint} d={`M${width / 2 - 7} ${BUBBLE_TOP + BUBBLE_HEIGHT - 0.6}l7 7 7-7`} />
        )}
      </Svg>
      <View style={styles.text}>
        <AppText
          variant="badge"
          color={isSelected ? 'onPrimary' : 'text'}
          allowFontScaling={false}
          numberOfLines={1}
          isCentered
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    top: BUBBLE_TOP,
    left: 0,
    right: 0,
    height: BUBBLE_HEIGHT,
    justifyContent: 'center',
  },
});
