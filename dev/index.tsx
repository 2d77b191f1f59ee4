import '@expo/metro-runtime';
// Must precede expo-router, which reads the address when it loads and writes it back later.
import './browser/urlParameters';

import { registerApp } from '@/registerApp';

import { startBrowserServices } from './browser/startBrowserServices';
import type { FakeServices } from './fakes/createFakeServices';
import { PreviewFrame } from './panel/PreviewFrame';

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console control the fakes. */
    rundum: FakeServices;
  }
}

void startBrowserServices().then((services) => {
  window.rundum = services;
  registerApp(
    () => services,
    ({ children }) => <PreviewFrame services={services}>{children}</PreviewFrame>,
  );
});
