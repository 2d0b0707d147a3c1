import type { AccountStorage } from '@data/accountStorage';

import { createRequiredContext } from './createRequiredContext';

export interface Account {
  /** Null while signed out. It never changes for a mounted screen: another account remounts the tree. */
  userId: string | null;
  storage: AccountStorage;
}

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
