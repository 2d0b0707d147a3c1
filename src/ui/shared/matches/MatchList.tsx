import { buildMatchListRows } from '@domain/matchListRows';
import { hasMatchStarted } from '@domain/matches';
import type { Match } from '@sidefoot/api-contract';
import type { Coordinates } from '@sidefoot/api-contract/distance';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PagedList } from '../components/PagedList';
import { QueryContent } from '../components/QueryContent';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { spacing } from '../theme';
import { DayHeading } from './DayHeading';
import { MatchCard } from './MatchCard';
import { MatchListSkeleton } from './MatchListSkeleton';

interface MatchListProps {
  query: PagedQuery<Match>;
  cityCenter?: Coordinates;
  /** Hides earlier matches, which a cached list can still hold. */
  startsAfter?: Date;
  emptyState: ReactElement;
}

/** Match cards under day headings. */
export function MatchList({
  query,
  cityCenter,
  startsAfter,
  emptyState,
}: MatchListProps): ReactNode {
  const rows = useMemo(
    () =>
      buildMatchListRows(
        (query.data ?? []).filter(match => !startsAfter || !hasMatchStarted(match, startsAfter)),
      ),
    [query.data, startsAfter],
  );
  // The next page can add matches to the last day, so its count is not known yet.
  const incompleteDay = query.hasNextPage
    ? rows.filter(row => row.type === 'day').at(-1)
    : undefined;

  const content = (
    <QueryContent query={query} skeleton={<MatchListSkeleton />}>
      {() => (
        <PagedList
          query={query}
          data={rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          ListEmptyComponent={emptyState}
          renderItem={({ item: row, index }) => (
            <View style={[styles.row, row.type === 'day' && index > 0 && styles.laterDay]}>
              {row.type === 'day' ? (
                <DayHeading day={row} showsCount={row !== incompleteDay} />
              ) : (
                <MatchCard match={row.match} cityCenter={cityCenter} />
              )}
            </View>
          )}
        />
      )}
    </QueryContent>
  );
  // With a large font, the error state is taller than the room below the filters.
  return query.data ? content : <ScrollView>{content}</ScrollView>;
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.sm },
});
