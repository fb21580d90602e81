import { LinearGradient } from 'expo-linear-gradient';
import { useRouter } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui';
import { applyOpacity, colors, mapColors, sizes, spacing } from '@/constants/theme';
import { usePlatform, useViews } from '@/contexts/AppContext';
import { useMapCamera } from '@/hooks/map/useMapCamera';
import { useMapContent } from '@/hooks/map/useMapContent';
import { useMapMoves } from '@/hooks/map/useMapMoves';
import { useMapSelection } from '@/hooks/map/useMapSelection';
import { useFormatOffset, useOwnPosition } from '@/hooks/positions/useOwnPosition';
import { AGE_UPDATE_INTERVAL_MS } from '@/hooks/positions/usePositions';
import { useNow } from '@/hooks/useNow';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { WORLD_REGION } from '@/services/geo/region';
import type { MapItem, MapLayer } from '@/services/map/mapItems';
import { listVisibleClusters } from '@/services/map/visibleClusters';

import { ClusterSheet } from './ClusterSheet';
import { ItemCard } from './ItemCard';
import { LayerChips } from './LayerChips';
import { MapBanners } from './MapBanners';
import { MapButtons } from './MapButtons';
import { MapItemLayer } from './MapItemLayer';
import { OwnMarker } from './OwnMarker';

const SCRIM_COLORS = [
  applyOpacity(colors.background, 0.9),
  applyOpacity(colors.background, 0),
] as const;

export function MapScreen(): ReactElement {
  const router = useRouter();
  const { MapCanvas } = useViews();
  const { haptics } = usePlatform();
  const chipsTop = useSafeAreaInsets().top + spacing.xs;
  const insets = { top: chipsTop + sizes.touchTarget, bottom: useTabBarInset() };
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const ownPosition = useOwnPosition(nowMs);
  const formatOffset = useFormatOffset(ownPosition);

  const [hiddenLayers, setHiddenLayers] = useState<MapLayer[]>([]);
  const [listedKeys, setListedKeys] = useState<string[]>([]);
  const [bannerHeight, setBannerHeight] = useState<number | null>(null);
  const [cardHeight, setCardHeight] = useState(0);
  const { selection, selectItem, clearSelection } = useMapSelection();
  const selectedKey = selection?.key ?? null;

  const content = useMapContent(selection, nowMs);
  const selectedItem = content.items.find(({ key }) => key === selectedKey);
  const shownItems = useMemo(
    () =>
      content.items.filter(({ kind, key }) => key === selectedKey || !hiddenLayers.includes(kind)),
    [content.items, hiddenLayers, selectedKey],
  );

  const camera = useMapCamera(insets);
  const { region, frame } = camera;
  const clusters = useMemo(
    () => listVisibleClusters(shownItems, selectedKey, region, frame.width),
    [shownItems, selectedKey, region, frame.width],
  );
  const moves = useMapMoves({
    ...content,
    camera,
    ownPosition,
    selection,
    bannerHeight,
    cardHeight: selectedItem ? cardHeight : 0,
  });

  function openItem(item: MapItem): void {
    setListedKeys([]);
    if (item.kind === 'media') router.push(`/media/${item.id}`);
    else selectItem(item.kind, item.id);
  }

  const handleMarkerPress = useStableCallback((anchorKey: string) => {
    const cluster = clusters.find(({ anchor }) => anchor.key === anchorKey);
    if (!cluster) return;
    haptics.playFeedback('selection');
    if (cluster.items.length === 1) return openItem(cluster.anchor);
    clearSelection();
    if (!moves.zoomToCluster(cluster.items)) setListedKeys(cluster.items.map(({ key }) => key));
  });

  function toggleLayer(layer: MapLayer): void {
    haptics.playFeedback('selection');
    if (selectedItem?.kind === layer) clearSelection();
    setHiddenLayers((layers) =>
      layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer],
    );
  }

  return (
    <Screen>
      <MapCanvas
        cameraRef={camera.cameraRef}
        initialRegion={WORLD_REGION}
        palette={mapColors}
        insets={insets}
        isInteractive
        onRegionChange={camera.handleRegionChange}
        onPress={clearSelection}
      >
        <MapItemLayer
          items={shownItems}
          clusters={clusters}
          region={region}
          mapWidth={frame.width}
          selectedKey={selectedKey}
          nowMs={nowMs}
          onMarkerPress={handleMarkerPress}
        />
        {ownPosition && <OwnMarker {...ownPosition} />}
      </MapCanvas>
      <LinearGradient
        colors={SCRIM_COLORS}
        style={[styles.scrim, { height: insets.top + spacing.xxxl }]}
      />

      <View style={[styles.overlay, { paddingTop: chipsTop, paddingBottom: insets.bottom }]}>
        <LayerChips hiddenLayers={hiddenLayers} onToggle={toggleLayer} />
        <View
          testID="map-banners"
          style={styles.banners}
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        >
          <MapBanners
            content={content}
            hasOpenCard={!!selectedItem}
            isSelectionMissing={!!selection && !selectedItem}
            onDismissSelection={clearSelection}
          />
        </View>
        <MapButtons
          onFitTeam={moves.fitTeam}
          onRecenter={moves.recenter}
          hasOpenCard={!!selectedItem}
        />
        {selection && selectedItem && (
          <View
            key={selection.sequence}
            style={styles.card}
            onLayout={({ nativeEvent: { layout } }) => {
              setCardHeight(layout.height);
              moves.revealSelection(selectedItem, layout.height);
            }}
          >
            <ItemCard
              item={selectedItem}
              offset={formatOffset(selectedItem)}
              nowMs={nowMs}
              onClose={clearSelection}
            />
          </View>
        )}
      </View>

      <ClusterSheet
        items={shownItems.filter(({ key }) => listedKeys.includes(key))}
        nowMs={nowMs}
        onSelect={openItem}
        onClose={() => setListedKeys([])}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'box-none' },
  banners: { gap: 6, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  card: { flexShrink: 1, maxHeight: '70%', paddingHorizontal: spacing.lg },
});
