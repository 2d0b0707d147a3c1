import { deleteTemplate } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import type { Template } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { CardGroup } from '@ui/shared/components/Card';
import { LevelBadge } from '@ui/shared/components/LevelBadge';
import { ListRow } from '@ui/shared/components/ListRow';
import { Column, Row } from '@ui/shared/components/Stack';
import { useApiMutation } from '@ui/shared/hooks/useApiMutation';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { DeleteItemButton } from '@ui/shared/membership/DeleteItemButton';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface TemplateCardProps {
  template: Template;
  isDisabled: boolean;
  onUse: () => void;
}

export function TemplateCard({ template, isDisabled, onUse }: TemplateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeeklyTime } = useFormatters();
  const isOnline = useIsOnline();
  const deletion = useApiMutation(queryKeys.templates, api => deleteTemplate(api, template.id));

  return (
    <CardGroup>
      <Column gap="sm" style={styles.summary}>
        <Row style={styles.header}>
          <Column gap="xxs" isFlexible>
            <AppText role="heading" variant="heading" color={isDisabled ? 'textSecondary' : 'text'}>
              {template.title}
            </AppText>
            <AppText variant="label" color={isDisabled ? 'textSecondary' : 'primary'}>
              {formatWeeklyTime(template.weekday, template.localTime)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {template.venue.name} · {template.venue.cityName}
            </AppText>
          </Column>
          <DeleteItemButton tool="templates" name={template.title} mutation={deletion} />
        </Row>
        <Row wraps gap="xs">
          <LevelBadge level={template.skillLevel} />
          <Badge label={t('matchCard.playerCount', { count: template.capacity })} />
          <Badge label={t('common.minutes', { minutes: template.durationMin })} />
        </Row>
      </Column>
      <ListRow
        icon={isDisabled ? 'lock-outline' : 'calendar-plus'}
        title={t('templates.use')}
        subtitle={t('templates.nextDate', { date: formatDate(template.nextDate) })}
        hasChevron
        isDisabled={isDisabled || !isOnline}
        onPress={onUse}
      />
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingRight: spacing.xs },
  header: { alignItems: 'flex-start' },
});
