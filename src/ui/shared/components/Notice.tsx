import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface NoticeProps {
  /** Precedes the message in bold. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = 'information-outline',
  style,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row
      accessible
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={foreground} />
      {title !== undefined && (
        <AppText variant="tab" color={foreground}>
          {title}
        </AppText>
      )}
      <AppText variant={title ? 'caption' : 'label'} color={foreground} isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.control } });
