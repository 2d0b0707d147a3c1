import type { DomainEvent } from '../database/events';
import { deliverEvent } from './deliverEvent';
import type { RealtimeContext } from './handleFrame';

/** Returns a listener that delivers the events of one conversation in order, and all others in parallel. */
export function createDeliveryQueue(context: RealtimeContext): (event: DomainEvent) => void {
  const lastDeliveries = new Map<string, Promise<void>>();

  function runDelivery(event: DomainEvent): Promise<void> {
    return deliverEvent(context, event).catch((err: unknown) =>
      context.logger.error({ err, eventType: event.type }, 'Delivering an event failed'),
    );
  }

  async function runInOrder(conversationId: string, event: DomainEvent): Promise<void> {
    const delivery = Promise.resolve(lastDeliveries.get(conversationId)).then(() =>
      runDelivery(event),
    );
    lastDeliveries.set(conversationId, delivery);
    await delivery;
    if (lastDeliveries.get(conversationId) === delivery) {
      lastDeliveries.delete(conversationId);
    }
  }

  return event =>
    void ('conversationId' in event ? runInOrder(event.conversationId, event) : runDelivery(event));
}
