import type { IdentityCredentials, IdentityProvider } from '@sidefoot/api-contract';

export interface SocialSignIn {
  /** True when both this device and this build support the provider. */
  isProviderSupported(provider: IdentityProvider): boolean;
  /** Shows the provider's sign-in sheet. Returns null when the user cancels. */
  requestCredentials(provider: IdentityProvider): Promise<IdentityCredentials | null>;
}
