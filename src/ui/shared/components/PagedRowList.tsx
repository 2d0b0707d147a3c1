import type { ReactElement, ReactNode } from 'react';

import type { PagedQuery } from '../hooks/usePagedQuery';
import { CardSegment } from './Card';
import { PagedList } from './PagedList';
import { QueryContent } from './QueryContent';
import { RowListSkeleton } from './Skeleton';
import { Column } from './Stack';

interface PagedRowListProps<Item> {
  query: PagedQuery<Item>;
  /** The query's items by default. */
  items?: Item[];
  emptyState: ReactElement;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

/** A paged query as one card of rows, with all its states. It fills the free space of the screen. */
export function PagedRowList<Item>({
  query,
  items = query.data ?? [],
  emptyState,
  getKey,
  renderRow,
}: PagedRowListProps<Item>): ReactNode {
  return (
    <Column isFlexible>
      <QueryContent query={query} skeleton={<RowListSkeleton />}>
        {() => (
          <PagedList
            query={query}
            data={items}
            keyExtractor={getKey}
            ListEmptyComponent={emptyState}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
                {renderRow(item)}
              </CardSegment>
            )}
          />
        )}
      </QueryContent>
    </Column>
  );
}
