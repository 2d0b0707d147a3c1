import type { SocialSignIn } from '@domain/SocialSignIn';
import type { IdentityCredentials, IdentityProvider } from '@sidefoot/api-contract';

/** Gets its tokens from the dev server's identity provider. */
export class FakeSocialSignIn implements SocialSignIn {
  /** The device's account at each provider that it supports. */
  emailsByProvider: Partial<Record<IdentityProvider, string>> = {
    apple: 'apple@sidefoot.example',
    google: 'google@sidefoot.example',
  };
  isCancelled = false;

  constructor(private readonly apiUrl: string) {}

  isProviderSupported(provider: IdentityProvider): boolean {
    return provider in this.emailsByProvider;
  }

  async requestCredentials(provider: IdentityProvider): Promise<IdentityCredentials | null> {
    if (this.isCancelled) {
      return null;
    }
    const response = await fetch(`${this.apiUrl}/dev/identity-credentials`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ provider, email: this.emailsByProvider[provider] }),
    });
    return (await response.json()) as IdentityCredentials;
  }
}
