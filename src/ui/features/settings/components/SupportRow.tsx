import { fetchSupportContact } from '@data/endpoints/users';
import { queryKeys } from '@data/query/queryKeys';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ExternalRow } from './ExternalRow';

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: contact } = useQuery({
    queryKey: queryKeys.supportContact,
    queryFn: () => fetchSupportContact(api),
  });

  async function composeMail(): Promise<void> {
    const { email } = contact ?? (await fetchSupportContact(api));
    await Linking.openURL(`mailto:${email}`);
  }

  return (
    <ExternalRow
      icon="email-outline"
      title={t('settings.support')}
      subtitle={contact?.email}
      onOpen={composeMail}
    />
  );
}
