import { toCalendarDate } from '@domain/dates';
import { screen, waitFor } from '@testing-library/react-native';

import {
  CITY_IDS,
  createTestDevice,
  openScreen,
  pressButton,
  renderApp,
  server,
  setUpAppTests,
} from '../../../../test/app';

setUpAppTests();

it('takes the earliest date from the venue, where it is already January 8', async () => {
  const user = await server.createTestUser({ cityId: CITY_IDS.portlandOregon });
  const venue = await server.createTestVenue({ cityId: CITY_IDS.sydney });
  const device = createTestDevice();
  device.clock.setTime('2027-01-07T20:00:00Z');
  await renderApp({ user, device });
  openScreen('CreateMatch', { city: user.city, venue });

  await pressButton(/^Date/);

  await waitFor(() => {
    const { minimumDate } = screen.getByTestId('date-time-picker').props;
    expect(toCalendarDate(minimumDate)).toBe('2027-01-08');
  });
});
