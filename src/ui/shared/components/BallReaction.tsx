import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BallReactionProps {
  count: number;
  hasReacted: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

export function BallReaction({
  count,
  hasReacted,
  isDisabled,
  onToggle,
}: BallReactionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = hasReacted ? 'primary' : 'textSecondary';
  return (
    <Touchable
      aria-label={t('chat.ballCount', { count })}
      aria-selected={hasReacted}
      disabled={isDisabled}
      hitSlop={(sizes.touchTarget - sizes.badge) / 2}
      style={[styles.pill, count > 0 && styles.counted, hasReacted && styles.reacted]}
      onPress={() => onToggle()}
    >
      <Icon name="soccer" size="small" color={color} />
      {count > 0 && (
        <AppText variant="badge" color={hasReacted ? 'primary' : 'text'}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    minHeight: sizes.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  counted: {
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  reacted: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
