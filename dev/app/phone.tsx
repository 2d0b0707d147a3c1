// The entry of debug builds: native adapters, with the dev controls over the app.
import 'react-native-get-random-values';

import { createAppServices } from '@data/appServices';
import { createNativeDependencies } from '@data/native/nativeDependencies';
import { registerBackgroundPoll } from '@data/native/push/backgroundPoll';
import { App } from '@ui/app/App';
import { nativeViews } from '@ui/native/nativeViews';
import { Column } from '@ui/shared/components/Stack';
import type { ReactNode } from 'react';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import Config from 'react-native-config';

import { name as appName } from '../../app.json';
import { DevControlsOverlay } from './controls/DevControlsOverlay';
import { FakeBilling } from './fakes/FakeBilling';
import { FakePush } from './fakes/FakePush';
import { FakeSocialSignIn } from './fakes/FakeSocialSignIn';

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

/** The API runs beside Metro, whose host differs between a simulator, an emulator and a phone. */
function getDevApiUrl(): string {
  const sourceCode = TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode');
  const { hostname } = new URL(sourceCode.getConstants().scriptURL);
  return `http://${hostname}:${Config.DEV_API_PORT || 3000}`;
}

const dependencies = createNativeDependencies(getDevApiUrl());
const billing = new FakeBilling(dependencies.apiUrl, dependencies.keyValueStorage);
const push = new FakePush(dependencies.permissions, dependencies.push);
const socialSignIn = new FakeSocialSignIn(dependencies.apiUrl);
const services = createAppServices({ ...dependencies, billing, push, socialSignIn });

function DevPhoneApp(): ReactNode {
  return (
    <Column isFlexible>
      <App services={services} views={nativeViews} />
      <DevControlsOverlay devApp={{ services, billing, push }} />
    </Column>
  );
}

registerBackgroundPoll(services);
AppRegistry.registerComponent(appName, () => DevPhoneApp);
