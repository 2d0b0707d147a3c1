import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import WebSocket from 'ws';

import '../seedPropertyTests';
import { FetchXmlHttpRequest } from './FetchXmlHttpRequest';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

globalThis.WebSocket = WebSocket;
globalThis.XMLHttpRequest = FetchXmlHttpRequest;

// The bottom sheet's dependency arrays trigger warnings.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The query cache's 7-day timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

function suppressLog(level: 'warn' | 'error', text: string) {
  const writeLog = console[level];
  console[level] = (message, ...details) => {
    if (!String(message).includes(text)) {
      writeLog(message, ...details);
    }
  };
}

// Responses of the real server arrive at any time, so updates outside act() are expected.
suppressLog('error', 'not wrapped in act');
// The test renderer has no native views for the bottom sheet to find.
suppressLog('warn', 'scrollable node handle');
