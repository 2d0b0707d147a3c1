import { z } from 'zod';

export const transactionBodySchema = z.object({ signedTransaction: z.string() });

/** The body of an App Store Server Notification, version 2. */
export const storeNotificationBodySchema = z.object({ signedPayload: z.string() });
