// expo-router's own entry imports this first. It provides Fast Refresh and the error overlay.
import '@expo/metro-runtime';

import { createNativePlatform } from '@/platform/native';
import { nativeMapViews } from '@/platform/native/map';
import { nativeMediaViews } from '@/platform/native/media/views';

import { registerApp } from './registerApp';

registerApp({
  platform: createNativePlatform(),
  views: { ...nativeMapViews, ...nativeMediaViews },
});
