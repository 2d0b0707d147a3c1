import type { ServiceContext } from '../context';
import { publishEvents, type DomainEvent } from './events';

/** A ServiceContext whose `database` is an open transaction. */
export interface TransactionContext extends ServiceContext {
  /** Publishes the event after the commit. A rollback discards it. */
  publishEvent(event: DomainEvent): void;
}

/** Runs `work` in one READ COMMITTED transaction. Lock users before matches, each in id order. */
export async function runTransaction<Result>(
  context: ServiceContext,
  work: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const events: DomainEvent[] = [];
  const result = await context.database
    .transaction()
    .execute(database => work({ ...context, database, publishEvent: event => events.push(event) }));
  // NOTIFY inside the transaction would serialize all commits on one lock.
  await publishEvents(context, events);
  return result;
}
