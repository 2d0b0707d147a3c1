import { CLIENT_PAYLOAD_SCHEMAS } from '@sidefoot/api-contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSampleData } from '../../dev/server/samples/sampleData';
import {
  formatSamplePath,
  NO_INPUT,
  SAMPLE_FRAMES,
  SAMPLE_REQUESTS,
} from '../../dev/server/samples/sampleRequests';
import { context, sendRequest, setUpTestServer } from '../../test/server';
import { openSocket } from '../../test/server/TestSocket';

const UNKNOWN_ID = '6f1c1f0e-58b5-4b53-9d5c-0d6f3c1f7a11';
const WRONG_TYPE_VALUE = { unexpected: [] };

/** Most are invalid for most fields. Where one is valid, the request may succeed. */
// prettier-ignore
const UNUSUAL_VALUES = [
  undefined, null, true, [], [UNKNOWN_ID, UNKNOWN_ID], WRONG_TYPE_VALUE,
  0, -1, 1.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308,
  '', ' ', 'a\0b', 'ab\ud800', "'; --", '%_\\', '{"a"}', '\uFDFA'.repeat(40), 'x'.repeat(5000),
  UNKNOWN_ID, '9999999999', '0000-01-01', '2027-02-30', '9999-12-31T23:59', '0000-01-01T00:00:00.000Z',
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), 10),
];

/** Returns copies of `original` in which one nested value is replaced. */
function listAlteredCopies(original, replacements) {
  if (typeof original !== 'object' || original === null) {
    return [];
  }
  return Object.keys(original).flatMap(key =>
    [...replacements, ...listAlteredCopies(original[key], replacements)].map(value =>
      Object.assign(Array.isArray(original) ? [] : {}, original, { [key]: value }),
    ),
  );
}

/** A URL cannot carry a lone surrogate. */
const UNUSUAL_TEXTS = UNUSUAL_VALUES.map(value =>
  typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value)),
);

const CURSOR_FIELDS = {
  time: '2027-01-08T00:00:00.000Z',
  id: UNKNOWN_ID,
  isUpcoming: true,
  matchCount: 1,
  memberCount: 1,
  sequenceNumber: 1,
  threadNumber: 1,
};
const UNUSUAL_CURSORS = [
  ...UNUSUAL_VALUES,
  ...listAlteredCopies(CURSOR_FIELDS, UNUSUAL_VALUES),
].map(value => Buffer.from(String(JSON.stringify(value))).toString('base64url'));

function listUnusualRequests(request) {
  const { params, query, body } = request;
  return [
    ...listAlteredCopies(params, UNUSUAL_TEXTS).map(value => ({ ...request, params: value })),
    ...listAlteredCopies(query, UNUSUAL_TEXTS).map(value => ({ ...request, query: value })),
    ...(query && 'cursor' in query ? UNUSUAL_CURSORS : []).map(cursor => ({
      ...request,
      query: { ...query, cursor },
    })),
    ...listAlteredCopies({ body }, UNUSUAL_VALUES).map(value => ({ ...request, ...value })),
  ];
}

setUpTestServer({
  environment: {
    IOS_APP_IDS: 'ABCDE12345.app.sidefoot',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
});

function sendSample(route, data, request) {
  const { user = data.owner, body } = request;
  const isJson = !(body instanceof FormData);
  return sendRequest(`${route.split(' ')[0]} ${formatSamplePath(route, request)}`, {
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
}

it('has a sample request for every route', async () => {
  const { paths } = (await sendRequest('GET /openapi.json')).body;
  const routes = Object.keys(paths)
    .filter(path => !path.startsWith('/dev/'))
    .flatMap(path => Object.keys(paths[path]).map(method => `${method.toUpperCase()} ${path}`));

  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(SAMPLE_REQUESTS))('%s', (route, createRequest) => {
  it('accepts the sample', async () => {
    const data = await createSampleData(context);

    expect((await sendSample(route, data, createRequest(data))).status).toBeLessThan(300);
  });

  it('returns no 5xx for unusual values', async () => {
    const data = await createSampleData(context);

    for (const request of listUnusualRequests(createRequest(data))) {
      const { status } = await sendSample(route, data, request);
      expect(status, JSON.stringify(request).slice(0, 500)).toBeLessThan(500);
    }
  });
});

it.each(Object.entries(SAMPLE_REQUESTS).filter(([, createRequest]) => createRequest !== NO_INPUT))(
  '%s rejects a wrong type, a bad id, a bad cursor and an oversized body',
  async (route, createRequest) => {
    const data = await createSampleData(context);
    const request = createRequest(data);
    const invalidRequests = [
      ...listAlteredCopies(request.body, [WRONG_TYPE_VALUE, 'x'.repeat(200_000)]).map(body => ({
        ...request,
        body,
      })),
      ...listAlteredCopies(request.params, ['a\0b']).map(params => ({ ...request, params })),
      ...(request.query?.limit ? [{ ...request, query: { ...request.query, cursor: 'bad' } }] : []),
    ];

    const responses = await Promise.all(
      invalidRequests.map(invalidRequest => sendSample(route, data, invalidRequest)),
    );

    expect(responses.filter(({ status }) => ![400, 404, 413].includes(status))).toEqual([]);
  },
);

describe.each(Object.keys(CLIENT_PAYLOAD_SCHEMAS))('frame %s', type => {
  async function sendFrame(data, payload) {
    const client = await openSocket();
    if (type !== 'session.authenticate') {
      await client.sendRequest('session.authenticate', data.owner);
    }
    const response = await client.sendRequest(type, payload);
    client.socket.close();
    await client.closeCode;
    return response;
  }

  it('accepts the sample', async () => {
    const data = await createSampleData(context);

    expect((await sendFrame(data, SAMPLE_FRAMES[type](data))).type).toBe('request.ok');
  });

  it('rejects a wrong type', async () => {
    const data = await createSampleData(context);
    const payload = SAMPLE_FRAMES[type](data);

    for (const invalidPayload of [7, ...listAlteredCopies(payload, [WRONG_TYPE_VALUE])]) {
      expect((await sendFrame(data, invalidPayload)).payload.error.code).toBe('invalid_request');
    }
  });

  it('returns no internal_error for unusual values', async () => {
    const data = await createSampleData(context);

    for (const { payload } of listAlteredCopies(
      { payload: SAMPLE_FRAMES[type](data) },
      UNUSUAL_VALUES,
    )) {
      const response = await sendFrame(data, payload);
      expect(response.payload.error?.code, JSON.stringify(payload)).not.toBe('internal_error');
    }
  });
});
