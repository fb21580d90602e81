import type { MapViews } from './map';
import type { MediaViews } from './media';

/** The React components that wrap native views. An entry point supplies them. */
export type PlatformViews = MapViews & MediaViews;
