import { useNavigation } from '@react-navigation/native';
import { CONVERSATION_TYPES, type ConversationType } from '@sidefoot/api-contract/constants';
import { IconButton } from '@ui/shared/components/IconButton';
import { InnerTabs } from '@ui/shared/components/InnerTabs';
import { TabScreen } from '@ui/shared/components/TabScreen';
import { useUnreadCounts } from '@ui/shared/hooks/useUnreadCounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxList } from '../components/InboxList';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCounts = useUnreadCounts();
  const [selectedType, setSelectedType] = useState<ConversationType>('match');
  const tabs = CONVERSATION_TYPES.map(type => ({
    key: type,
    label: t(`chat.inbox.tabs.${type}`),
    count: unreadCounts[type],
  }));

  return (
    <TabScreen
      title={t('chat.inbox.title')}
      actions={
        <IconButton
          icon="account-multiple-plus-outline"
          isBordered
          label={t('groups.findOrCreate')}
          onPress={() => navigation.navigate('FindGroups')}
        />
      }
    >
      <InnerTabs tabs={tabs} selectedKey={selectedType} onSelect={setSelectedType} />
      <InboxList key={selectedType} type={selectedType} />
    </TabScreen>
  );
}
