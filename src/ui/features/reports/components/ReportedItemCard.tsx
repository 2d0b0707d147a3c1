import type { ReportedItem } from '@sidefoot/api-contract';
import { MIN_AGE_YEARS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Badge } from '@ui/shared/components/Badge';
import { Card, CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { Column, Row } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { AttachmentList } from '@ui/shared/media/AttachmentList';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const PREVIEW_LINE_COUNT = 3;

interface ReportedItemCardProps {
  item: ReportedItem;
  /** Shortens the text, and counts the attachments instead of showing them. */
  isPreview?: boolean;
}

export function ReportedItemCard({ item, isPreview }: ReportedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { author, attachments, contentText, state } = item;
  const hasAttachments = attachments.length > 0;
  // The text of a reported profile is its name, which needs no repeating unless it has changed.
  const hasText =
    contentText !== '' && (item.targetType !== 'user' || contentText !== author.displayName);

  return (
    <Card>
      <Row gap="md">
        <Avatar player={author} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{author.displayName}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('reports.summary', {
              type: t(`reports.targetTypes.${item.targetType}`),
              time: formatInstant(item.stateChangedAt),
            })}
          </AppText>
        </Column>
        {isPreview && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
      {hasText && (
        <AppText numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}>{contentText}</AppText>
      )}
      {hasAttachments && !isPreview && (
        <CardGroup>
          <AttachmentList attachments={attachments} />
        </CardGroup>
      )}
      <Row gap="xs" wraps>
        {state !== 'open' && (
          <Badge tone="success" icon="check" label={t(`reports.states.${state}`)} />
        )}
        <Badge
          tone="danger"
          icon="flag-outline"
          label={t('reports.reporterCount', { count: item.reporterCount })}
        />
        {item.isHidden && (
          <Badge tone="warning" icon="eye-off-outline" label={t('reports.hidden')} />
        )}
        {item.reasons.map(reason => (
          <Badge key={reason} label={t(`reports.reasons.${reason}`, { age: MIN_AGE_YEARS })} />
        ))}
        {hasAttachments && isPreview && (
          <Badge
            icon="paperclip"
            label={t('reports.attachmentCount', { count: attachments.length })}
          />
        )}
      </Row>
    </Card>
  );
}
