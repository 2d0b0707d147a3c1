// The entry of the browser preview's app frame.
import './browserSupport';

import { createAppServices } from '@data/appServices';
import type { KeyValueStorage } from '@domain/KeyValueStorage';
import { App } from '@ui/app/App';
import { navigationRef } from '@ui/app/navigation/navigationRef';
import type { NativeViews } from '@ui/shared/context/NativeViewsContext';
import { createRoot } from 'react-dom/client';

import { signInTestLogin } from '../devEndpoints';
import { FakeAppleButton } from '../fakes/FakeAppleButton';
import { createFakeDependencies } from '../fakes/fakeDependencies';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserMediaPicker } from './browserMediaPicker';
import { BrowserRemoteImage } from './BrowserRemoteImage';
import type { PreviewApp } from './PreviewApp';
import { SvgMapView } from './SvgMapView';

const browserStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(localStorage)),
};

const views: NativeViews = {
  AppleButton: FakeAppleButton,
  DateTimePicker: BrowserDateTimePicker,
  MapView: SvgMapView,
  RemoteImage: BrowserRemoteImage,
};
const fakes = createFakeDependencies(`${location.origin}/api`, browserStorage);
const services = createAppServices({ ...fakes, mediaPicker: browserMediaPicker });

window.previewApp = {
  services,
  fakes,
  billing: fakes.billing,
  push: fakes.push,
  navigation: navigationRef,
  signInTestLogin: email => signInTestLogin(services, email),
} satisfies PreviewApp;

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} views={views} />,
);
