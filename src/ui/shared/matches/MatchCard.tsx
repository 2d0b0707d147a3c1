import { splitLocalTime } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { Match } from '@sidefoot/api-contract';
import { getDistanceKm, type Coordinates } from '@sidefoot/api-contract/distance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Card, Divider } from '../components/Card';
import { LevelBadge } from '../components/LevelBadge';
import { Column, Row } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { useFormatters } from '../hooks/useFormatters';
import { sizes, spacing } from '../theme';
import { SpotsBar } from './SpotsBar';
import { ViewerStateBadge } from './ViewerStateBadge';

interface MatchCardProps {
  match: Match;
  /** The city center to measure the venue's distance from. */
  cityCenter?: Coordinates;
  footer?: ReactNode;
}

export function MatchCard({ match, cityCenter, footer }: MatchCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatDistance } = useFormatters();
  const { venue } = match;
  const [time, dayPeriod] = formatTime(splitLocalTime(match.startLocal).time).split(' ');
  const location =
    cityCenter && venue.hasPin
      ? t('matchCard.distanceFromCenter', {
          distance: formatDistance(getDistanceKm(cityCenter, venue)),
        })
      : venue.cityName;

  return (
    <Touchable onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}>
      <Card style={styles.card}>
        <Row gap="md">
          <Column style={styles.timeColumn}>
            <AppText variant="heading">{time}</AppText>
            {dayPeriod !== undefined && <AppText variant="label">{dayPeriod}</AppText>}
            <AppText variant="caption" color="textSecondary" style={styles.duration}>
              {t('common.minutes', { minutes: match.durationMin })}
            </AppText>
          </Column>
          <Divider isVertical />
          <Column gap="sm" isFlexible>
            <Column>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {match.title}
              </AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {venue.name} · {location}
              </AppText>
            </Column>
            <Row wraps>
              <LevelBadge level={match.skillLevel} />
              <ViewerStateBadge match={match} />
            </Row>
            <SpotsBar match={match} />
          </Column>
        </Row>
        {footer !== undefined && <Divider />}
        {footer}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  timeColumn: { minWidth: sizes.button, alignItems: 'center', justifyContent: 'center' },
  duration: { marginTop: spacing.xs },
});
