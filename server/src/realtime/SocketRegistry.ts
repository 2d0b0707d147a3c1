import type { ServerFrame, Topic } from '@sidefoot/api-contract';
import type { WebSocket } from '@fastify/websocket';

import { ApiError } from '../http/ApiError';

const MAX_SOCKETS_PER_USER = 20;
const MAX_TOPICS_PER_SOCKET = 50;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** An authenticated socket. */
export interface SocketSession {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  topicIds: Set<string>;
}

/** A client that does not read its frames is disconnected. It refetches when it reconnects. */
export function sendFrame(sockets: WebSocket[], frame: ServerFrame): void {
  const json = JSON.stringify(frame);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(json);
    }
  }
}

class SessionIndex extends Map<string, Set<SocketSession>> {
  addSession(key: string, session: SocketSession): void {
    this.set(key, (this.get(key) ?? new Set<SocketSession>()).add(session));
  }

  removeSession(key: string, session: SocketSession): void {
    const sessions = this.get(key);
    sessions?.delete(session);
    if (sessions?.size === 0) {
      this.delete(key);
    }
  }

  listSessions(key: string): SocketSession[] {
    return [...(this.get(key) ?? [])];
  }
}

/** The authenticated sockets of this server process. */
export class SocketRegistry {
  private readonly byUserId = new SessionIndex();
  private readonly byTopicId = new SessionIndex();

  get isEmpty(): boolean {
    return this.byUserId.size === 0;
  }

  addSession(session: SocketSession): void {
    if (this.listUserSessions(session.userId).length >= MAX_SOCKETS_PER_USER) {
      throw new ApiError('rate_limited', { maxSocketsPerUser: MAX_SOCKETS_PER_USER });
    }
    this.byUserId.addSession(session.userId, session);
  }

  removeSession(session: SocketSession): void {
    this.byUserId.removeSession(session.userId, session);
    session.topicIds.forEach(topicId => this.byTopicId.removeSession(topicId, session));
  }

  addSubscription(session: SocketSession, topic: Topic): void {
    if (session.topicIds.size >= MAX_TOPICS_PER_SOCKET) {
      throw new ApiError('rate_limited', { maxTopicsPerSocket: MAX_TOPICS_PER_SOCKET });
    }
    session.topicIds.add(topic.id);
    this.byTopicId.addSession(topic.id, session);
  }

  removeSubscription(session: SocketSession, topic: Topic): void {
    session.topicIds.delete(topic.id);
    this.byTopicId.removeSession(topic.id, session);
  }

  listAllSessions(): SocketSession[] {
    return [...this.byUserId.values()].flatMap(sessions => [...sessions]);
  }

  listUserSessions(userId: string): SocketSession[] {
    return this.byUserId.listSessions(userId);
  }

  listSubscriberIds(topicId: string): string[] {
    return this.byTopicId.listSessions(topicId).map(session => session.userId);
  }

  sendToUsers(userIds: string[], frame: ServerFrame): void {
    const sessions = [...new Set(userIds)].flatMap(userId => this.listUserSessions(userId));
    sendFrame(
      sessions.map(session => session.socket),
      frame,
    );
  }
}
