import { fetchInbox } from '@data/endpoints/conversations';
import { queryKeys } from '@data/query/queryKeys';
import { useNavigation } from '@react-navigation/native';
import type { Conversation, ConversationType } from '@sidefoot/api-contract';
import { CardSegment } from '@ui/shared/components/Card';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { PagedList } from '@ui/shared/components/PagedList';
import { QueryContent } from '@ui/shared/components/QueryContent';
import { SectionHeading } from '@ui/shared/components/SectionHeading';
import { RowListSkeleton } from '@ui/shared/components/Skeleton';
import { useServices } from '@ui/shared/context/ServicesContext';
import { usePagedQuery } from '@ui/shared/hooks/usePagedQuery';
import { spacing } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InboxRow } from './InboxRow';

/** Match chats form an upcoming and a past section. Other chats form one. */
function isSameSection(conversation: Conversation, neighbor: Conversation | undefined): boolean {
  return neighbor !== undefined && neighbor.match?.isUpcoming === conversation.match?.isUpcoming;
}

function EmptyInbox({ type }: { type: ConversationType }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="message-text-outline"
      title={t(`chat.inbox.emptyTitles.${type}`)}
      message={t(`chat.inbox.emptyMessages.${type}`)}
      action={
        type === 'group'
          ? { label: t('groups.findTitle'), onPress: () => navigation.navigate('FindGroups') }
          : {
              label: t('chat.inbox.findMatch'),
              onPress: () => navigation.navigate('MainTabs', { screen: 'Discover' }),
            }
      }
    />
  );
}

export function InboxList({ type }: { type: ConversationType }): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = usePagedQuery({
    queryKey: queryKeys.inbox(type),
    fetchPage: cursor => fetchInbox(api, type, cursor),
  });

  return (
    <>
      <OfflineBanner savedAtMs={query.dataUpdatedAt} hasMargin />
      <QueryContent query={query} skeleton={<RowListSkeleton />}>
        {conversations => (
          <PagedList
            query={query}
            data={conversations}
            keyExtractor={conversation => conversation.id}
            ListEmptyComponent={<EmptyInbox type={type} />}
            renderItem={({ item, index }) => {
              const isFirst = !isSameSection(item, conversations[index - 1]);
              return (
                <>
                  {isFirst && item.match && (
                    <SectionHeading
                      title={t(item.match.isUpcoming ? 'chat.inbox.upcoming' : 'chat.inbox.past')}
                      style={[styles.heading, index > 0 && styles.laterHeading]}
                    />
                  )}
                  <CardSegment
                    isFirst={isFirst}
                    isLast={!isSameSection(item, conversations[index + 1])}
                  >
                    <InboxRow conversation={item} />
                  </CardSegment>
                </>
              );
            }}
          />
        )}
      </QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
});
