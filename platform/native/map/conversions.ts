import type { LatLng, MapStyleElement, Region } from 'react-native-maps';

import type { MapCoordinate, MapPalette, MapRegion } from '@/platform/map';

const MAX_LATITUDE = 89;
/** Google Maps wraps the corners of a region, so a span of 360 degrees would have no width. */
const MAX_LONGITUDE_SPAN = 359;

export function toLatLng({ lat, lon }: MapCoordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Keeps the region between the poles: MapKit raises an exception for an invalid region. */
export function toNativeRegion(region: MapRegion): Region {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, region.lat));
  return {
    latitude,
    longitude: region.lon,
    latitudeDelta: Math.min(region.latSpan, 2 * (90 - Math.abs(latitude))),
    longitudeDelta: Math.min(region.lonSpan, MAX_LONGITUDE_SPAN),
  };
}

/** Android reports east minus west, which is negative while the antimeridian is in view. */
export function fromNativeRegion(region: Region): MapRegion {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    lat: latitude,
    lon: longitude,
    latSpan: Math.abs(latitudeDelta),
    lonSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

/** For Google Maps. Apple Maps ignores it and follows `userInterfaceStyle`. */
export function createGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{ color: palette.majorRoad }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}
