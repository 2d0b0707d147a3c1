import type { WebSocket } from '@fastify/websocket';

import { filterExistingSessionIds } from './audienceRepository';
import { CLOSE_CODES } from './closeCodes';
import type { RealtimeContext } from './handleFrame';
import type { SocketSession } from './SocketRegistry';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Sockets are checked in this many groups per interval, so that the pings do not delay delivery. */
const SHARD_COUNT = 256;

const socketsAwaitingPong = new WeakSet<WebSocket>();

function pingSocket(socket: WebSocket): void {
  if (socketsAwaitingPong.has(socket)) {
    socket.terminate();
    return;
  }
  socketsAwaitingPong.add(socket);
  socket.once('pong', () => socketsAwaitingPong.delete(socket));
  socket.ping();
}

/** Drops sockets that missed the last ping, and those whose session ended without its event arriving. */
async function checkSessions(context: RealtimeContext, sessions: SocketSession[]): Promise<void> {
  const existingIds = await filterExistingSessionIds(
    context,
    sessions.map(session => session.sessionId),
  );
  for (const { socket, sessionId } of sessions) {
    if (existingIds.has(sessionId)) {
      pingSocket(socket);
    } else {
      socket.close(CLOSE_CODES.unauthorized);
    }
  }
}

/** Returns a function that stops the heartbeat. */
export function startHeartbeat(context: RealtimeContext): () => void {
  let uncheckedSessions: SocketSession[] = [];
  let remainingShardCount = 0;
  const timer = setInterval(() => {
    if (remainingShardCount === 0) {
      uncheckedSessions = context.registry.listAllSessions();
      remainingShardCount = SHARD_COUNT;
    }
    const shard = uncheckedSessions.splice(
      0,
      Math.ceil(uncheckedSessions.length / remainingShardCount),
    );
    remainingShardCount -= 1;
    if (shard.length > 0) {
      checkSessions(context, shard).catch((err: unknown) =>
        context.logger.warn({ err }, 'Heartbeat failed'),
      );
    }
  }, HEARTBEAT_INTERVAL_MS / SHARD_COUNT);
  return () => clearInterval(timer);
}
