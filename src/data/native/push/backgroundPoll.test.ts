import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { NetworkError } from '../../api/errors';
import { showQueuedPushes } from '../../pushDelivery';
import { registerBackgroundPoll } from './backgroundPoll';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('../../pushDelivery', () => ({
  ...jest.requireActual('../../pushDelivery'),
  showQueuedPushes: jest.fn(),
}));

const errorReporter = { reportError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

function runHeadlessTask({ timeout }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  registerBackgroundPoll({ errorReporter });
  const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return runTask({ taskId: 'poll', timeout });
}

it.each([
  [new NetworkError('Offline'), 0],
  [new Error('Defect'), 1],
])('finishes the task after %s, with %i reports', async (error, expectedReportCount) => {
  showQueuedPushes.mockRejectedValue(error);

  await runHeadlessTask({ timeout: false });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('poll');
  expect(errorReporter.reportError).toHaveBeenCalledTimes(expectedReportCount);
});

it('finishes a timed-out task without polling', async () => {
  await runHeadlessTask({ timeout: true });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('poll');
  expect(showQueuedPushes).not.toHaveBeenCalled();
});

it('schedules nothing on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  registerBackgroundPoll({ errorReporter });

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});
