// The entry of debug builds: native adapters, with the dev controls over the app.
import 'react-native-get-random-values';

import { createAppServices } from '@data/appServices';
import { createNativeDependencies } from '@data/native/nativeDependencies';
import { App } from '@ui/app/App';
import { Column } from '@ui/shared/components/Stack';
import { nativeViews } from '@ui/native/nativeViews';
import type { ReactNode } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { DevControlsOverlay } from './controls/DevControlsOverlay';
import { FakeBilling } from './fakes/FakeBilling';
import { FakePush } from './fakes/FakePush';

const dependencies = createNativeDependencies('http://localhost:3000');
const billing = new FakeBilling(dependencies.apiUrl, dependencies.keyValueStorage);
const push = new FakePush(dependencies.permissions, dependencies.push);
const services = createAppServices({ ...dependencies, billing, push });

function DevPhoneApp(): ReactNode {
  return (
    <Column isFlexible>
      <App services={services} views={nativeViews} />
      <DevControlsOverlay devApp={{ services, billing, push }} />
    </Column>
  );
}

AppRegistry.registerComponent(appName, () => DevPhoneApp);
