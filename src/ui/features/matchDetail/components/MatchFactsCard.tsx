import type { Match } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { LevelBars } from '@ui/shared/components/LevelBadge';
import { Column, Row } from '@ui/shared/components/Stack';
import { SpotsBar } from '@ui/shared/matches/SpotsBar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

function Fact({
  label,
  icon,
  value,
}: {
  label: string;
  icon: ReactNode;
  value: string;
}): ReactNode {
  return (
    <Column accessible gap="xxs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Row gap="xs">
        {icon}
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
    </Column>
  );
}

export function MatchFactsCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wraps style={styles.facts}>
        <Fact
          label={t('matchDetail.duration')}
          icon={<Icon name="timer-outline" size="small" color="primary" />}
          value={t('common.minutes', { minutes: match.durationMin })}
        />
        <Fact
          label={t('matchDetail.level')}
          icon={<LevelBars level={match.skillLevel} />}
          value={t(`common.levels.${match.skillLevel}`)}
        />
        <Fact
          label={t('matchDetail.confirmation')}
          icon={
            <Icon
              name={match.autoConfirm ? 'lightning-bolt' : 'account-check-outline'}
              size="small"
              color="primary"
            />
          }
          value={t(match.autoConfirm ? 'matchDetail.instant' : 'matchDetail.byApproval')}
        />
      </Row>
      <SpotsBar match={match} />
    </Card>
  );
}

const styles = StyleSheet.create({ facts: { justifyContent: 'space-between' } });
