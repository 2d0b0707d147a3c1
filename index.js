// The release entry. Debug builds load dev/app/phone.tsx instead.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createAppServices } from './src/data/appServices';
import { createNativeDependencies } from './src/data/native/nativeDependencies';
import { registerBackgroundPoll } from './src/data/native/push/backgroundPoll';
import { App } from './src/ui/app/App';
import { nativeViews } from './src/ui/native/nativeViews';

const services = createAppServices(createNativeDependencies());

registerBackgroundPoll(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} views={nativeViews} />);
