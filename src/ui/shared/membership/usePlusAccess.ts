import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../hooks/useCurrentUser';
import type { PlusTool } from './plusTools';
import { useMembershipQuery } from './useMembershipQuery';

interface PlusAccess {
  hasPlus: boolean;
  /** Opens Membership, which describes the tool and returns after a purchase. */
  openUpsell: (tool: PlusTool) => void;
}

export function usePlusAccess(): PlusAccess {
  const navigation = useNavigation();
  const user = useCurrentUser();
  // The user is always loaded, but only the membership is refetched at the expiry.
  const { plan } = useMembershipQuery().data ?? user;
  return {
    hasPlus: plan === 'paid',
    openUpsell: tool => navigation.navigate('Membership', { upsell: { tool } }),
  };
}
