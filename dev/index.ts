// The dev entry: the real app in a browser, with fakes for the phone's hardware.
import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { fakeMapViews } from './fakes/map';
import { fakeMediaViews } from './fakes/media/views';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import './preview/previewGlobals';
import { simulateDevice } from './preview/simulateDevice';

const options = window.readbackOptions;
const serverUrl = options?.serverUrl ?? process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl)
  throw new Error('EXPO_PUBLIC_SERVER_URL is not set; start the preview with npm run dev');

const platform = createPreviewPlatform(serverUrl);
if (options) {
  options.configurePlatform?.(platform);
} else {
  platform.crashReporter.reportError = (error, operation) => console.error(operation, error);
  simulateDevice(platform);
}

const services = registerApp({ platform, views: { ...fakeMapViews, ...fakeMediaViews } });
window.readback = { platform, services };
