import { MAX_TEMPLATES } from '@sidefoot/api-contract/constants';
import { useCurrentUser } from '@ui/shared/hooks/useCurrentUser';
import { useTemplatesQuery } from '@ui/shared/matches/useTemplatesQuery';
import { SavedItemList } from '@ui/shared/membership/SavedItemList';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateCard } from '../components/TemplateCard';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactNode {
  const { t } = useTranslation();
  const { city } = useCurrentUser();
  const query = useTemplatesQuery();

  return (
    <SavedItemList
      tool="templates"
      query={query}
      limit={MAX_TEMPLATES}
      addAction={{
        icon: 'plus',
        label: t('templates.create'),
        requiresNetwork: true,
        onPress: () => navigation.navigate('NewTemplate'),
      }}
      renderItem={(template, isDisabled) => (
        <TemplateCard
          key={template.id}
          template={template}
          isDisabled={isDisabled}
          onUse={() => navigation.navigate('CreateMatch', { city, template })}
        />
      )}
    />
  );
}
