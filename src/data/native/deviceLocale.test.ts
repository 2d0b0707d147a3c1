import { TZDate } from '@date-fns/tz';

import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({}));

it('returns a negative offset west of Greenwich', () => {
  expect(deviceLocale.getUtcOffsetMinutes(new TZDate(0, '-08:00'))).toBe(-480);
});
