import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { MapCamera, MapCanvasProps, MapMarkerProps } from '@/platform/map';

import { nativeMapViews } from '.';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function createMockView(testID: string) {
    return function MockView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({
        animateToRegion: mockAnimateToRegion,
        redraw: mockRedraw,
      }));
      return createElement('View', { testID, ...props });
    };
  }
  return {
    __esModule: true,
    default: createMockView('map'),
    Marker: createMockView('marker'),
    Circle: createMockView('circle'),
    Polygon: createMockView('polygon'),
  };
});

const { MapCanvas, MapMarker, MapCircle, MapPolygon } = nativeMapViews;
const REGION = { lat: 47.6, lon: -122.3, latSpan: 0.02, lonSpan: 0.01 };
const NATIVE_REGION = {
  latitude: 47.6,
  longitude: -122.3,
  latitudeDelta: 0.02,
  longitudeDelta: 0.01,
};
const PALETTE = {
  land: '#111',
  road: '#222',
  majorRoad: '#333',
  water: '#444',
  park: '#555',
  label: '#666',
};
const SHAPE_COLORS = { fillColor: '#100', strokeColor: '#f00' };

function renderCanvas(props: Partial<MapCanvasProps> = {}) {
  const cameraRef = createRef<MapCamera>();
  render(
    <MapCanvas
      cameraRef={cameraRef}
      initialRegion={REGION}
      palette={PALETTE}
      isInteractive
      {...props}
    />,
  );
  return { cameraRef, map: screen.getByTestId('map') };
}

function emitLayout(): void {
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

function createMarker(props: Partial<MapMarkerProps> = {}): ReactElement {
  return (
    <MapMarker
      lat={1}
      lon={2}
      accessibilityLabel="Ana Silva"
      appearanceKey="fresh"
      height={80}
      anchorY={20}
      zIndex={1}
      {...props}
    >
      <Text>AS</Text>
    </MapMarker>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('MapCanvas', () => {
  it('is dark on both map providers', () => {
    const { map } = renderCanvas();

    expect(map.props.userInterfaceStyle).toBe('dark');
    expect(map.props.customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{ color: PALETTE.land }],
    });
  });

  it('defers a move until the map is ready and has a size', () => {
    const { cameraRef, map } = renderCanvas();

    cameraRef.current?.moveToRegion(REGION, 300);
    fireEvent(map, 'mapReady');
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    emitLayout();

    expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  it('limits a region to one that the native map accepts', () => {
    const { cameraRef, map } = renderCanvas();
    fireEvent(map, 'mapReady');
    emitLayout();

    cameraRef.current?.moveToRegion({ lat: 60, lon: 0, latSpan: 200, lonSpan: 500 }, 300);

    expect(mockAnimateToRegion).toHaveBeenCalledWith(
      { latitude: 60, longitude: 0, latitudeDelta: 60, longitudeDelta: 359 },
      300,
    );
  });

  it('reports a positive span for a negative longitudeDelta', () => {
    const onRegionChange = jest.fn();
    const { map } = renderCanvas({ onRegionChange });

    fireEvent(map, 'regionChangeComplete', {
      latitude: -17,
      longitude: 180,
      latitudeDelta: 1,
      longitudeDelta: -359.5,
    });

    expect(onRegionChange).toHaveBeenCalledWith({ lat: -17, lon: 180, latSpan: 1, lonSpan: 0.5 });
  });

  it('does not report a marker press as a map press', () => {
    const onPress = jest.fn();
    const { map } = renderCanvas({ onPress });

    fireEvent(map, 'press', { nativeEvent: { action: 'marker-press' } });
    fireEvent(map, 'press', { nativeEvent: {} });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('ignores gestures when it is not interactive', () => {
    const { map } = renderCanvas({ isInteractive: false });

    expect(map.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });
});

describe('MapMarker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function renderDrawnMarker(): void {
    render(createMarker());
    act(() => jest.runOnlyPendingTimers());
    mockRedraw.mockClear();
  }

  it('anchors the same point on both map providers', () => {
    render(createMarker());

    expect(screen.getByTestId('marker').props).toMatchObject({
      coordinate: { latitude: 1, longitude: 2 },
      anchor: { x: 0.5, y: 0.25 },
      centerOffset: { x: 0, y: 20 },
    });
  });

  it('redraws when its appearance changes, without tracking view changes', () => {
    renderDrawnMarker();

    screen.rerender(createMarker({ appearanceKey: 'stale' }));
    act(() => jest.runOnlyPendingTimers());

    expect(mockRedraw).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(false);
  });

  it('does not redraw when it only moves', () => {
    renderDrawnMarker();

    screen.rerender(createMarker({ lat: 3 }));
    act(() => jest.runOnlyPendingTimers());

    expect(mockRedraw).not.toHaveBeenCalled();
  });
});

describe('shapes', () => {
  it('draws a circle with its radius in meters', () => {
    render(<MapCircle lat={1} lon={2} radiusM={2200} {...SHAPE_COLORS} />);

    expect(screen.getByTestId('circle').props).toMatchObject({
      center: { latitude: 1, longitude: 2 },
      radius: 2200,
      ...SHAPE_COLORS,
    });
  });

  it('draws a polygon through its vertices', () => {
    render(
      <MapPolygon
        vertices={[
          { lat: 1, lon: 2 },
          { lat: 3, lon: 4 },
        ]}
        {...SHAPE_COLORS}
      />,
    );

    expect(screen.getByTestId('polygon').props.coordinates).toEqual([
      { latitude: 1, longitude: 2 },
      { latitude: 3, longitude: 4 },
    ]);
  });
});
