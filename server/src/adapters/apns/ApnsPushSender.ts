import type { KeyObject } from 'node:crypto';

import type { PushMessage } from '@sidefoot/api-contract';
import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { SignJWT } from 'jose';
import type { Logger } from 'pino';
import { z } from 'zod';

import type { ApnsEnvironment } from '../../database/schema';
import type { Clock } from '../../time/clock';
import type { PushDestination, PushResult, PushSender } from '../pushSender';
import { Http2Client, type Http2Response } from './Http2Client';

/** APNs requires a renewal every 20 to 60 minutes. */
const PROVIDER_TOKEN_TTL_MINUTES = 40;
const MESSAGE_TTL_HOURS = 24;

interface ApnsOptions {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  /** The app's bundle id. */
  topic: string;
  origins: Record<ApnsEnvironment, string>;
  timeoutMs: number;
  clock: Clock;
  logger: Logger;
}

interface ProviderToken {
  jwt: Promise<string>;
  issuedAt: Date;
}

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number().optional() });

function toPushResult({ status, body }: Http2Response, sentAt: Date): PushResult {
  if (status === 200) {
    return { status: 'accepted' };
  }
  if (status === 429) {
    return { status: 'throttled' };
  }
  if (status >= 500) {
    return { status: 'unavailable' };
  }
  const { reason, timestamp } = errorBodySchema.parse(JSON.parse(body));
  if (status === 410 || reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') {
    return { status: 'invalid_token', invalidatedAt: new Date(timestamp ?? sentAt) };
  }
  return { status: 'rejected', reason };
}

export class ApnsPushSender implements PushSender {
  private readonly clients: Record<ApnsEnvironment, Http2Client>;
  private providerToken?: ProviderToken;

  constructor(private readonly options: ApnsOptions) {
    this.clients = {
      production: new Http2Client(options.origins.production, options.timeoutMs),
      sandbox: new Http2Client(options.origins.sandbox, options.timeoutMs),
    };
  }

  async sendPush(destination: PushDestination, message: PushMessage): Promise<PushResult> {
    const providerToken = this.getProviderToken();
    const result = await this.postMessage(destination, message, providerToken);
    if (result.status !== 'rejected' || result.reason !== 'ExpiredProviderToken') {
      return result;
    }
    // A parallel request may have renewed it, and APNs rejects frequent renewals.
    if (this.providerToken === providerToken) {
      this.providerToken = undefined;
    }
    return this.postMessage(destination, message, this.getProviderToken());
  }

  private getProviderToken(): ProviderToken {
    const { clock, keyId, teamId, privateKey } = this.options;
    const now = clock.now();
    if (
      !this.providerToken ||
      differenceInMinutes(now, this.providerToken.issuedAt) >= PROVIDER_TOKEN_TTL_MINUTES
    ) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(now)
        .sign(privateKey);
      this.providerToken = { jwt, issuedAt: now };
    }
    return this.providerToken;
  }

  private async postMessage(
    { token, environment }: PushDestination,
    { id, title, body, path }: PushMessage,
    providerToken: ProviderToken,
  ): Promise<PushResult> {
    const { clock, logger, topic } = this.options;
    const sentAt = clock.now();
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${token}`,
      authorization: `bearer ${await providerToken.jwt}`,
      'apns-topic': topic,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': getUnixTime(addHours(sentAt, MESSAGE_TTL_HOURS)),
      'apns-collapse-id': id,
    };
    const payload = { aps: { alert: { title, body }, sound: 'default', 'thread-id': path }, path };
    try {
      const response = await this.clients[environment].sendRequest(
        headers,
        JSON.stringify(payload),
      );
      return toPushResult(response, sentAt);
    } catch (err) {
      logger.warn({ err, environment }, 'APNs request failed');
      return { status: 'connection_failed' };
    }
  }
}
