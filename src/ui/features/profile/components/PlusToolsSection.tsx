import { useNavigation } from '@react-navigation/native';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Column } from '@ui/shared/components/Stack';
import { PLUS_TOOL_ICONS } from '@ui/shared/membership/plusTools';
import { usePlusAccess } from '@ui/shared/membership/usePlusAccess';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const TOOL_SCREENS = [
  { tool: 'savedSearches', screen: 'SavedSearches' },
  { tool: 'favorites', screen: 'Favorites' },
  { tool: 'templates', screen: 'Templates' },
  { tool: 'insights', screen: 'Insights' },
] as const;

export function PlusToolsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPlus } = usePlusAccess();
  const lock = (
    <View role="img" aria-label={t('plusTools.lockedLabel')}>
      <Icon name="lock-outline" size="small" color="textSecondary" />
    </View>
  );

  return (
    <Column gap="sm">
      <AppText role="heading" variant="label" color="textSecondary">
        {t('plusTools.sectionTitle')}
      </AppText>
      <CardGroup>
        {TOOL_SCREENS.map(({ tool, screen }) => (
          <ListRow
            key={tool}
            icon={PLUS_TOOL_ICONS[tool]}
            title={t(`plusTools.tools.${tool}.title`)}
            trailing={!hasPlus && lock}
            hasChevron
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </CardGroup>
    </Column>
  );
}
