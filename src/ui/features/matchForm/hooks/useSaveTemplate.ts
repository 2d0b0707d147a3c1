import { saveTemplate } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import { refetchAfterChange } from '@data/query/refetchAfterChange';
import type { Template } from '@sidefoot/api-contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';

import { toTemplateBody, type MatchFormValues } from '../matchFormValues';

export function useSaveTemplate(): UseMutationResult<Template, Error, MatchFormValues> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values: MatchFormValues) => saveTemplate(api, toTemplateBody(values)),
    onSuccess: () => void refetchAfterChange(queryClient, queryKeys.templates),
  });
}
