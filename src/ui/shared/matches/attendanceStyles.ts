import { TONES } from '../theme';

export const ATTENDANCE_STYLES = {
  present: { ...TONES.success, icon: 'check-circle', outlineIcon: 'check-circle-outline' },
  absent: { ...TONES.warning, icon: 'minus-circle', outlineIcon: 'minus-circle-outline' },
  no_show: { ...TONES.danger, icon: 'close-circle', outlineIcon: 'close-circle-outline' },
} as const;
