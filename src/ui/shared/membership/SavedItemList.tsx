import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../components/ActionBar';
import { Button, type ButtonProps } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { RowListSkeleton } from '../components/Skeleton';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { PlusToolIntro } from './PlusToolIntro';
import { PLUS_TOOL_ICONS, type PlusTool } from './plusTools';
import { usePlusAccess } from './usePlusAccess';

interface SavedItemListProps<Item> {
  tool: PlusTool;
  query: UseQueryResult<{ items: Item[] }>;
  limit: number;
  addAction: ButtonProps;
  /** Returns an element with a key. A disabled item can only be deleted. */
  renderItem: (item: Item, isDisabled: boolean) => ReactNode;
}

/** The screen of a Plus tool's saved items, for a free, a paid and an expired user. */
export function SavedItemList<Item>({
  tool,
  query,
  limit,
  addAction,
  renderItem,
}: SavedItemListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { hasPlus, openUpsell } = usePlusAccess();
  const refreshControl = useRefreshControl(query.refetch);

  function renderEmptyList(): ReactNode {
    if (!hasPlus) {
      return <PlusToolIntro tool={tool} />;
    }
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <OfflineBanner />
        <EmptyState
          icon={PLUS_TOOL_ICONS[tool]}
          title={t(`plusTools.tools.${tool}.headline`)}
          message={t(`plusTools.tools.${tool}.summary`)}
          action={addAction}
        />
      </ScreenScrollView>
    );
  }

  function renderList(items: Item[]): ReactNode {
    return (
      <>
        <ScreenScrollView refreshControl={refreshControl}>
          <OfflineBanner savedAtMs={query.dataUpdatedAt} />
          {!hasPlus && (
            <Notice tone="warning" icon="lock-outline" message={t('plusTools.expiredNotice')} />
          )}
          {items.map(item => renderItem(item, !hasPlus))}
        </ScreenScrollView>
        {hasPlus ? (
          <ActionBar hint={t('plusTools.itemCount', { itemCount: items.length, limit })}>
            <Button {...addAction} />
          </ActionBar>
        ) : (
          <ActionBar>
            <Button label={t('plusTools.renew')} onPress={() => openUpsell(tool)} />
          </ActionBar>
        )}
      </>
    );
  }

  return (
    <QueryContent query={query} skeleton={<RowListSkeleton />}>
      {({ items }) => (items.length === 0 ? renderEmptyList() : renderList(items))}
    </QueryContent>
  );
}
