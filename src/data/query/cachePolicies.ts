interface CachePolicy {
  staleTimeMs: number;
  /** Persisted queries survive a restart and are readable offline. */
  isPersisted: boolean;
}

export const PERSISTED_CACHE_TTL_MS = 7 * 24 * 60 * 60_000;

/** Indexed by the first element of a query key. */
export const CACHE_POLICIES: Record<string, CachePolicy> = {
  cities: { staleTimeMs: 0, isPersisted: true },
  conversations: { staleTimeMs: 0, isPersisted: true },
  currentUser: { staleTimeMs: 60_000, isPersisted: true },
  groups: { staleTimeMs: 0, isPersisted: true },
  identityProviders: { staleTimeMs: 0, isPersisted: false },
  matches: { staleTimeMs: 0, isPersisted: true },
  permissions: { staleTimeMs: 0, isPersisted: false },
  messages: { staleTimeMs: 0, isPersisted: true },
  notifications: { staleTimeMs: 0, isPersisted: true },
  players: { staleTimeMs: 0, isPersisted: false },
  products: { staleTimeMs: 0, isPersisted: false },
  reports: { staleTimeMs: 0, isPersisted: false },
  savedItems: { staleTimeMs: 0, isPersisted: true },
  search: { staleTimeMs: 0, isPersisted: false },
  settings: { staleTimeMs: 0, isPersisted: true },
  storedValues: { staleTimeMs: Infinity, isPersisted: false },
};
