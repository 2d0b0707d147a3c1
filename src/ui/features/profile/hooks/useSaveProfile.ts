import { updateProfile } from '@data/endpoints/users';
import { queryKeys } from '@data/query/queryKeys';
import type { City, ProfileBody } from '@sidefoot/api-contract';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';

export interface ProfileFormValues extends Omit<ProfileBody, 'cityId'> {
  city: City;
}

export function useSaveProfile(): (values: ProfileFormValues) => Promise<void> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return async ({ city, ...profile }) => {
    queryClient.setQueryData(
      queryKeys.currentUser,
      await updateProfile(api, { ...profile, cityId: city.id }),
    );
  };
}
