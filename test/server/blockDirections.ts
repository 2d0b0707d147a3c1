import { createTestBlock } from './fixtures';

/** For describe.each: a block has the same effect on the user, whichever of the two created it. */
export const BLOCK_DIRECTIONS = [
  { role: 'the blocker', createBlock: (user, other) => createTestBlock(user.id, other.id) },
  { role: 'blocked', createBlock: (user, other) => createTestBlock(other.id, user.id) },
];
