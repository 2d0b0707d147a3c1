import { createHmac } from 'node:crypto';

import type { ServiceContext } from '../../context';

/** The hash is keyed, so that a copy of the database does not allow guessing a 6-digit code. */
export function hashSecret({ config }: ServiceContext, secret: string): Buffer {
  return createHmac('sha256', config.AUTH_SECRET).update(secret).digest();
}
