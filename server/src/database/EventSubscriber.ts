import { EventEmitter } from 'node:events';

import pg from 'pg';

import type { ServiceContext } from '../context';
import { EVENT_CHANNEL, type DomainEvent } from './events';

const RECONNECT_DELAY_MS = 500;

/** Holds the LISTEN connection. Events published between `disconnect` and the reconnection are lost. */
export class EventSubscriber extends EventEmitter<{ event: [DomainEvent]; disconnect: [] }> {
  isConnected = false;
  private isStopped = false;
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(private readonly context: ServiceContext) {
    super();
  }

  async start(): Promise<void> {
    const { config, logger } = this.context;
    const client = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    this.client = client;
    client.on('error', err => logger.warn({ err }, 'LISTEN connection lost'));
    client.once('end', () => this.handleDisconnect());
    client.on('notification', ({ payload = '' }) =>
      this.emit('event', JSON.parse(payload) as DomainEvent),
    );
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      this.isConnected = true;
    } catch (err) {
      logger.warn({ err }, 'Opening the LISTEN connection failed');
      await client.end();
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private handleDisconnect(): void {
    this.isConnected = false;
    if (!this.isStopped) {
      this.emit('disconnect');
      this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
    }
  }
}
