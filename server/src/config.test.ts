import { expect, it } from 'vitest';

import { getDevEnvironment } from '../../dev/server/environment';
import { parseConfig } from './config';

it.each([
  ['AUTH_SECRET', undefined],
  ['AUTH_SECRET', 'too-short'],
  ['DATABASE_URL', 'mysql://localhost/sidefoot'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '127.0.0.1, proxy'],
])('names %s when its value is %j', (name, value) => {
  expect(() => parseConfig({ ...getDevEnvironment(), [name]: value })).toThrow(name);
});

it('uses the default for an empty variable', () => {
  expect(parseConfig({ ...getDevEnvironment(), HOST: '' }).HOST).toBe('127.0.0.1');
});
