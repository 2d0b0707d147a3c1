import websocket from '@fastify/websocket';

import type { ServiceContext } from '../context';
import type { EventSubscriber } from '../database/EventSubscriber';
import type { ApiServer } from '../http/ApiServer';
import { CLOSE_CODES } from './closeCodes';
import { createDeliveryQueue } from './deliveryQueue';
import { startHeartbeat } from './heartbeat';
import { SocketConnection } from './SocketConnection';
import { SocketRegistry } from './SocketRegistry';

const MAX_FRAME_BYTES = 32 * 1024;

export async function registerRealtime(
  server: ApiServer,
  serviceContext: ServiceContext,
  eventSubscriber: EventSubscriber,
): Promise<void> {
  const context = { ...serviceContext, registry: new SocketRegistry() };
  await server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A protocol violation concerns only its own socket, which ws has already begun to close.
    errorHandler: err => context.logger.debug({ err }, 'Socket error'),
    // The default waits for every client's close handshake, which a sleeping phone never sends.
    preClose: done => {
      server.websocketServer.clients.forEach(socket => socket.terminate());
      server.websocketServer.close(() => done());
    },
  });

  eventSubscriber.on('event', createDeliveryQueue(context));
  // Events are lost while LISTEN is down. A closed socket makes its client refetch.
  eventSubscriber.on('disconnect', () => {
    server.websocketServer.clients.forEach(socket => socket.close(CLOSE_CODES.tryAgainLater));
  });
  server.addHook('onClose', startHeartbeat(context));

  // The socket's first frame authenticates it.
  server.get('/ws', { websocket: true, config: { isPublic: true } }, socket => {
    if (eventSubscriber.isConnected) {
      new SocketConnection(context, socket).acceptFrames();
    } else {
      socket.close(CLOSE_CODES.tryAgainLater);
    }
  });
}
