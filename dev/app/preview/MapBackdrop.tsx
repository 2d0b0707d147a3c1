import { useTheme } from '@ui/shared/theme';
import { useId, type ReactNode } from 'react';

const BLOCK_SIZE = 26;
/** Covers any phone's map, wherever its center is. */
const EXTENT = 2000;
const WATER_COLOR = '#38A5F0';

const RIVER = 'M-140-900C-60-600-190-380-110-220S10-40-50 90-150 260-110 420-40 700-120 900';
const PARKS = [
  'M-260-150q70-10 100 40t-10 100-90 20z',
  'M104-156h52v52h-52z',
  'M26 52h78v52h-78z',
  'M90 230q60-30 110 0t0 80-110-10 0-70z',
].join('');
const MAIN_ROADS = [
  'M-900 60-200-10-40-52H900',
  'M-900 260-160 150-20 156H900',
  'M78-900V900',
  'M-40-52 220-220 900-500',
  'M-90-900-170-260-120-40-240 900',
].join('');

/** An invented town, centered on the given offsets. It shows no real geography. */
export function MapBackdrop({ left, top }: { left: number; top: number }): ReactNode {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <g transform={`translate(${left} ${top}) rotate(-6)`} fill="none" pointerEvents="none">
      <pattern id={patternId} width={BLOCK_SIZE} height={BLOCK_SIZE} patternUnits="userSpaceOnUse">
        <rect
          width={BLOCK_SIZE}
          height={BLOCK_SIZE}
          fill={colors.border}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </pattern>
      <circle r={EXTENT} fill={`url(#${patternId})`} />
      <path d={PARKS} fill={colors.primaryContainer} stroke={colors.surface} strokeWidth={2} />
      <path d={RIVER} stroke={colors.surface} strokeWidth={42} />
      <path d={RIVER} stroke={WATER_COLOR} strokeOpacity={0.35} strokeWidth={36} />
      <path d={MAIN_ROADS} stroke={colors.surface} strokeWidth={6} strokeLinejoin="round" />
    </g>
  );
}
