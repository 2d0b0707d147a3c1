import { splitLocalTime, type CalendarDate } from '@domain/dates';
import type { City, Match } from '@sidefoot/api-contract';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { Column, Row } from '@ui/shared/components/Stack';
import { useFormatters } from '@ui/shared/hooks/useFormatters';
import { MatchCard } from '@ui/shared/matches/MatchCard';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

interface MatchCarouselProps {
  matches: Match[];
  city: City;
  today: CalendarDate;
}

function CardFooter({ match, today }: { match: Match; today: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDay } = useFormatters();
  const { date } = splitLocalTime(match.startLocal);
  return (
    <Row gap="xs">
      <Column isFlexible>
        <AppText variant="label">
          {[formatRelativeDay(date, today), formatDate(date)].filter(Boolean).join(' · ')}
        </AppText>
        {!match.venue.hasPin && (
          <AppText variant="caption" color="textSecondary">
            {t('discover.map.noPin')}
          </AppText>
        )}
      </Column>
      <AppText variant="label" color="primary">
        {t('discover.map.viewMatch')}
      </AppText>
      <Icon name="chevron-right" size="small" color="primary" />
    </Row>
  );
}

export function MatchCarousel({ matches, city, today }: MatchCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  // Narrower cards reveal the edge of the next one.
  const cardWidth = width - 2 * spacing.gutter - (matches.length > 1 ? spacing.md : 0);
  return (
    <FlatList
      horizontal
      data={matches}
      keyExtractor={match => match.id}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item: match }) => (
        <View style={[styles.card, { width: cardWidth }]}>
          <MatchCard
            match={match}
            cityCenter={city}
            footer={<CardFooter match={match} today={today} />}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'flex-end',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  card: { marginRight: spacing.sm },
});
