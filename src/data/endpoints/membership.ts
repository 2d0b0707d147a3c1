import type { Membership } from '@sidefoot/api-contract';

import type { ApiClient } from '../api/ApiClient';

export function fetchMembership(api: ApiClient): Promise<Membership> {
  return api.request('GET', '/membership');
}

export function submitTransaction(api: ApiClient, signedTransaction: string): Promise<Membership> {
  return api.request('POST', '/billing/transactions', { body: { signedTransaction } });
}
