import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refetchAfterChange } from './refetchAfterChange';

it('sends one more request for three changes during the first load', async () => {
  const queryClient = new QueryClient();
  let requestCount = 0;
  new QueryObserver(queryClient, {
    queryKey: ['item'],
    queryFn: async () => ++requestCount,
  }).subscribe(() => {});

  await Promise.all([1, 2, 3].map(() => refetchAfterChange(queryClient, ['item'])));

  expect(queryClient.getQueryData(['item'])).toBe(2);
});
