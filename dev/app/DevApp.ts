import type { AppServices } from '@data/appServices';

import type { FakeBilling } from './fakes/FakeBilling';
import type { FakePush } from './fakes/FakePush';

/** What the dev controls operate on: the running app's services and its stand-ins. */
export interface DevApp {
  services: AppServices;
  billing: FakeBilling;
  push: FakePush;
}
