import { getAllowance } from '@domain/membership';
import type { Membership, Plan } from '@sidefoot/api-contract';
import { FREE_CREATES_PER_MONTH, FREE_JOINS_PER_MONTH } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Logo } from '@ui/shared/components/Logo';
import { Column, Row } from '@ui/shared/components/Stack';
import { useServices } from '@ui/shared/context/ServicesContext';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { Upsell } from '@ui/shared/navigation/routes';
import { createThemedStyles, radii, sizes, spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function PlanHeadline({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Logo size={sizes.input} />
      <Column isFlexible>
        <AppText role="heading" variant="title" color="onHero">
          {t(`membership.plans.${plan}`)}
        </AppText>
        <AppText variant="label" color="onHeroSecondary">
          {t(`membership.summaries.${plan}`, {
            joinLimit: FREE_JOINS_PER_MONTH,
            createLimit: FREE_CREATES_PER_MONTH,
          })}
        </AppText>
      </Column>
    </Row>
  );
}

function LockNotice({ title, message }: { title: string; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible gap="md" style={styles.limit}>
      <Icon name="lock-outline" size="large" color="warning" />
      <Column isFlexible>
        <AppText variant="bodyStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="warning">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

/** Names the limit or the tool that led here, or else the plan. */
export function MembershipHero({
  membership,
  upsell,
}: {
  membership: Membership;
  upsell?: Upsell;
}): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { formatInstant } = useFormatters();
  if (!upsell || membership.plan === 'paid') {
    return <PlanHeadline plan={membership.plan} />;
  }
  if ('tool' in upsell) {
    return (
      <LockNotice
        title={t('plusTools.upsellTitle', { tool: t(`plusTools.tools.${upsell.tool}.noun`) })}
        message={t(`plusTools.tools.${upsell.tool}.summary`)}
      />
    );
  }
  if (getAllowance(membership, upsell.action).remainingCount > 0) {
    return <PlanHeadline plan={membership.plan} />;
  }
  const { action, matchTitle = '' } = upsell;
  const messageKey = billing.isAvailable ? (`${action}.message` as const) : 'messageWithoutStore';
  return (
    <LockNotice
      title={t(`membership.limits.${action}.title`, { limit: FREE_JOINS_PER_MONTH })}
      message={t(`membership.limits.${messageKey}`, {
        matchTitle,
        time: formatInstant(membership.resetsAt),
      })}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  limit: {
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningContainer,
  },
}));
