import { fetchTemplates } from '@data/endpoints/plusTools';
import { queryKeys } from '@data/query/queryKeys';
import type { TemplateList } from '@sidefoot/api-contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

export function useTemplatesQuery(): UseQueryResult<TemplateList> {
  const { api } = useServices();
  return useQuery({ queryKey: queryKeys.templates, queryFn: () => fetchTemplates(api) });
}
