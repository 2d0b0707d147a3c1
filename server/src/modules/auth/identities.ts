import { IDENTITY_PROVIDERS, type IdentityProvider } from '@sidefoot/api-contract';

import type { IdentityProviders } from '../../adapters/identity/identityProviders';
import type { ServiceContext } from '../../context';
import { enqueueJob } from '../../database/jobQueue';
import type { TransactionContext } from '../../database/transaction';
import { ApiError } from '../../http/ApiError';
import { deleteIdentitiesOfUser } from './identityRepository';

export function listIdentityProviders({ identityProviders }: ServiceContext): IdentityProvider[] {
  return IDENTITY_PROVIDERS.filter(provider => identityProviders[provider] !== null);
}

export function getIdentityProvider<Name extends IdentityProvider>(
  { identityProviders }: ServiceContext,
  name: Name,
): NonNullable<IdentityProviders[Name]> {
  const provider = identityProviders[name];
  if (!provider) {
    throw new ApiError('provider_not_configured', { provider: name });
  }
  return provider;
}

/** A job revokes Apple's token, so that an outage at Apple does not block the deletion. */
export async function eraseIdentities(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  for (const { encryptedRefreshToken } of await deleteIdentitiesOfUser(transaction, userId)) {
    if (encryptedRefreshToken) {
      await enqueueJob(transaction, 'revokeAppleToken', { encryptedRefreshToken });
    }
  }
}
