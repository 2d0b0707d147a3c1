import { expect, it } from 'vitest';

import { createSampleData } from '../../../dev/server/samples/sampleData';
import { formatSamplePath, SAMPLE_REQUESTS } from '../../../dev/server/samples/sampleRequests';
import { context, sendRequest, setUpTestServer } from '../../../test/server';
import { containsSlur, PUBLIC_TEXT_FIELDS } from './postingFilter';

setUpTestServer();

it.each(['No faggots', 'FAGGOT!', '(f4gg0t)', 'faggggot', 'fággot', 'ｆａｇｇｏｔ'])(
  'finds the slur in %j',
  text => {
    expect(containsSlur(text)).toBe(true);
  },
);

it.each([
  'Kike García',
  'Fagner',
  'Dick van Dyke',
  'Nigel from Nigeria',
  'Scunthorpe v Penistone',
  'Río Negro',
  'Nusa Tenggara',
  'Königgasse 3',
  'Arsenal were shit, bollocks to that',
  'We will kill them on the counter',
  'Out with a niggle, no sniggering',
  'The tyranny of the long ball',
  'Je suis en retard',
])('finds no slur in %j', text => {
  expect(containsSlur(text)).toBe(false);
});

it.each(
  Object.entries(PUBLIC_TEXT_FIELDS).flatMap(([route, fields]) =>
    fields.map(field => [field, route.replace(':id', '{id}')]),
  ),
)('rejects a slur at the field %s of %s', async (field, route) => {
  const data = await createSampleData(context);
  const request = SAMPLE_REQUESTS[route](data);
  const [method] = route.split(' ');

  const response = await sendRequest(`${method} ${formatSamplePath(route, request)}`, {
    user: data.owner,
    body: { ...request.body, [field]: 'No faggots' },
  });

  expect(response.body.error).toMatchObject({
    code: 'objectionable_text',
    fieldErrors: { [field]: expect.stringContaining('community standards') },
  });
});
