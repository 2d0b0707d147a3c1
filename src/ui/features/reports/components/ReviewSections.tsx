import type { Author, ReportedItemDetail } from '@sidefoot/api-contract';
import { MIN_AGE_YEARS } from '@sidefoot/api-contract/constants';
import { AppText } from '@ui/shared/components/AppText';
import { Avatar } from '@ui/shared/components/Avatar';
import { Card } from '@ui/shared/components/Card';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { Column, Row } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface SectionProps {
  item: ReportedItemDetail;
}

interface EntryProps {
  author: Author;
  createdAt: string;
  children: ReactNode;
}

function Entry({ author, createdAt, children }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  return (
    <Row accessible gap="md" style={styles.entry}>
      <Avatar player={author} size="small" />
      <Column gap="xxs" isFlexible>
        <AppText variant="caption" color="textSecondary">
          {t('reports.detail.byline', { name: author.displayName, time: formatInstant(createdAt) })}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

export function ContextSection({ item }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (item.contextTitle === null && item.contextEntries.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading
        title={t('reports.detail.context')}
        detail={item.contextTitle ?? t('reports.detail.directChat')}
      />
      {item.contextEntries.map(({ author, body, createdAt }, index) => (
        <Entry key={index} author={author} createdAt={createdAt}>
          <AppText>{body || t('reports.detail.noText')}</AppText>
        </Entry>
      ))}
    </Card>
  );
}

export function ReportsSection({ item }: SectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeading title={t('reports.title')} />
      {item.reports.map(({ id, reporter, reason, note, contentText, createdAt }) => (
        <Entry key={id} author={reporter} createdAt={createdAt}>
          <AppText variant="tab">{t(`reports.reasons.${reason}`, { age: MIN_AGE_YEARS })}</AppText>
          {note !== '' && <AppText>{note}</AppText>}
          {contentText !== item.contentText && (
            <AppText color="textSecondary">
              {t('reports.detail.earlierText', { text: contentText })}
            </AppText>
          )}
        </Entry>
      ))}
    </Card>
  );
}

export function HistorySection({ item }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (item.moderatorActions.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeading title={t('reports.detail.history')} />
      {item.moderatorActions.map(({ moderator, action, createdAt }, index) => (
        <Entry key={index} author={moderator} createdAt={createdAt}>
          <AppText variant="tab">{t(`reports.detail.actions.${action}`)}</AppText>
        </Entry>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ entry: { alignItems: 'flex-start' } });
