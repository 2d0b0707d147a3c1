import fc from 'fast-check';

import { redactPersonalData } from './redactPersonalData';

it('removes any serialized text', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('a', ' ', '?', '"', '\\', '\n', '@') }), body => {
      expect(redactPersonalData(`Invalid ${JSON.stringify(body)}`)).toBe('Invalid [redacted]');
    }),
  );
});

it('removes any email address', () => {
  fc.assert(
    fc.property(fc.emailAddress(), email => {
      expect(redactPersonalData(`Invalid ${email}`)).toBe('Invalid [redacted]');
    }),
  );
});

it.each([
  "Cannot read property 'title' of undefined",
  'Request failed (status=409, code=match_started)',
  '/matches/0b9f6c1e-3c54-4c0a-9d0e-5a1f2b3c4d5e',
])('keeps %s', text => {
  expect(redactPersonalData(text)).toBe(text);
});
