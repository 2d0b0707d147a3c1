import { useNavigation } from '@react-navigation/native';
import { AppText } from '@ui/shared/components/AppText';
import { CardGroup } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { AllowanceMeters } from '@ui/shared/membership/AllowanceMeters';
import { useMembershipQuery } from '@ui/shared/membership/useMembershipQuery';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MembershipCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: membership } = useMembershipQuery();
  return (
    <CardGroup>
      <ListRow
        icon="star-circle-outline"
        title={t('membership.title')}
        trailing={
          membership && (
            <AppText
              variant="label"
              color={membership.plan === 'paid' ? 'primary' : 'textSecondary'}
            >
              {t(`membership.shortPlans.${membership.plan}`)}
            </AppText>
          )
        }
        hasChevron
        onPress={() => navigation.navigate('Membership')}
      />
      {membership && <AllowanceMeters membership={membership} />}
    </CardGroup>
  );
}
