import type { SecureStorage } from '@domain/SecureStorage';
import type { SignInResult, TokenPair } from '@sidefoot/api-contract';

const SESSION_KEY = 'session';

export interface Session extends TokenPair {
  userId: string;
}

/** The signed-in session, held in memory and in secure storage. */
export class SessionStore {
  private session: Session | null = null;
  private restoration?: Promise<void>;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly secureStorage: SecureStorage) {}

  getSession = (): Session | null => this.session;

  /** Returns a function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the stored session, once. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.secureStorage
      .getSecret(SESSION_KEY)
      .then(json => this.setSession(json === null ? null : (JSON.parse(json) as Session)));
    return this.restoration;
  }

  startSession({ accessToken, refreshToken, user }: SignInResult): Promise<void> {
    return this.saveSession({ accessToken, refreshToken, userId: user.id });
  }

  async saveSession(session: Session): Promise<void> {
    this.setSession(session);
    await this.secureStorage.setSecret(SESSION_KEY, JSON.stringify(session));
  }

  async clearSession(): Promise<void> {
    this.setSession(null);
    await this.secureStorage.removeSecret(SESSION_KEY);
  }

  private setSession(session: Session | null): void {
    this.session = session;
    this.listeners.forEach(listener => listener());
  }
}
