import { fetchProducts } from '@data/purchases';
import { queryKeys } from '@data/query/queryKeys';
import type { Product } from '@domain/Billing';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@ui/shared/context/ServicesContext';

export function useProductsQuery(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: queryKeys.products, queryFn: () => fetchProducts(billing) });
}
