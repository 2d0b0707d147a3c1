import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';
import { expect, it } from 'vitest';

import { createTestUser, sendRequest, setUpTestServer } from '../../../test/server';

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /auth/providers',
  'GET /calendar/matches/:id',
  'GET /cities',
  'GET /cities/:id',
  'GET /cities/:id/nearby',
  'GET /delete-account',
  'GET /health/live',
  'GET /health/ready',
  'GET /media/:id/signed',
  'GET /open/matches/:id',
  'GET /openapi.json',
  'GET /privacy',
  'GET /terms',
  'GET /ws',
  'POST /auth/refresh',
  'POST /auth/request-code',
  'POST /auth/sign-out',
  'POST /auth/unregister-device',
  'POST /auth/verify',
  'POST /billing/app-store-notifications',
  'POST /cities/nearest',
];

const routes: string[] = [];

// Fastify publishes each new instance on this channel, before its first route is registered.
subscribe('fastify.initialization', ({ fastify }: { fastify: FastifyInstance }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives each HEAD route, with its config, from a GET route.
    if (method !== 'HEAD' && !url.startsWith('/dev/')) {
      routes.push(...[method].flat().map(name => `${name} ${url}`));
    }
  });
});

setUpTestServer();

async function expectStatusOfEach(
  testedRoutes: string[],
  expectedStatus: number,
  user?: { id: string },
) {
  for (const route of testedRoutes) {
    const { status } = await sendRequest(route.replace(/:\w+/g, randomUUID()), { user });
    expect.soft(status, route).toBe(expectedStatus);
  }
}

it('lists only registered routes as public', () => {
  expect(PUBLIC_ROUTES.filter(route => !routes.includes(route))).toEqual([]);
});

it('returns 401 without a token from every route outside the public list', async () => {
  const privateRoutes = routes.filter(route => !PUBLIC_ROUTES.includes(route));

  expect(privateRoutes).toContain('DELETE /account');
  await expectStatusOfEach(privateRoutes, 401);
});

it('returns 403 to an ordinary user from every staff route', async () => {
  const staffRoutes = routes.filter(route => route.includes(' /staff/'));

  expect(staffRoutes).toContain('GET /staff/reported-items');
  await expectStatusOfEach(staffRoutes, 403, await createTestUser());
});
