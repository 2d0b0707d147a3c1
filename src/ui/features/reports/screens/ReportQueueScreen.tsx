import { InnerTabs } from '@ui/shared/components/InnerTabs';
import { OfflineBanner } from '@ui/shared/components/OfflineBanner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportedItemList } from '../components/ReportedItemList';
import { SuspendedPlayerList } from '../components/SuspendedPlayerList';

const TAB_KEYS = ['open', 'resolved', 'suspended'] as const;

export function ReportQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('open');
  return (
    <>
      <InnerTabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`reports.tabs.${key}`) }))}
        selectedKey={tabKey}
        onSelect={setTabKey}
      />
      <OfflineBanner hasMargin />
      {tabKey === 'suspended' ? (
        <SuspendedPlayerList />
      ) : (
        <ReportedItemList key={tabKey} queue={tabKey} />
      )}
    </>
  );
}
