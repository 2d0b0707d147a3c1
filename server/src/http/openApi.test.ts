import { expect, it } from 'vitest';

import { sendRequest, setUpTestServer } from '../../../test/server';

setUpTestServer();

it('publishes the limits of the contract', async () => {
  const { body: document } = await sendRequest('GET /openapi.json');

  const { schema } = document.paths['/matches'].post.requestBody.content['application/json'];
  expect(schema.properties.capacity).toMatchObject({ minimum: 2, maximum: 30 });
});
