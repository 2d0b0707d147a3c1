import type { navigationRef } from '@ui/app/navigation/navigationRef';

import type { DevApp } from '../DevApp';
import type { FakeDependencies } from '../fakes/fakeDependencies';

/** What the app's frame exposes to the page around it, to end-to-end tests and to the screenshot script. */
export interface PreviewApp extends DevApp {
  fakes: FakeDependencies;
  navigation: typeof navigationRef;
  signInTestLogin: (email: string) => Promise<void>;
}

declare global {
  interface Window {
    previewApp: PreviewApp;
  }
}
