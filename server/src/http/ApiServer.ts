import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** A Fastify instance whose handlers take their types from the contract's schemas. */
export type ApiServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes require an access token unless this is set. */
    isPublic?: boolean;
    isStaffOnly?: boolean;
    isRateLimitExempt?: boolean;
  }

  interface FastifyRequest {
    /** The authenticated user. Empty on a public route that is called without a valid token. */
    userId: string;
    sessionId: string;
  }
}
