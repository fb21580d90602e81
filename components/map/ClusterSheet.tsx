import type { ReactElement } from 'react';

import { BottomSheet, Icon, Row, RowGroup } from '@/components/ui';
import { colors } from '@/constants/theme';
import { formatAge, joinDetails } from '@/services/format';
import { getMediaTypeLabel, getVehicleName, type MapItem } from '@/services/map/mapItems';
import { describeItem } from '@/services/map/markerAppearance';
import { isApproximate } from '@/services/positions/freshness';

import { MarkerSymbol } from './MarkerSymbol';
import { TrackingTag } from './TrackingTag';

interface ClusterSheetProps {
  /** The sheet is open while there are any. */
  items: readonly MapItem[];
  nowMs: number;
  onSelect: (item: MapItem) => void;
  onClose: () => void;
}

function getRowText(item: MapItem, nowMs: number): { title: string; subtitle: string } {
  switch (item.kind) {
    case 'member': {
      const { displayName, unit } = item.member.user;
      const { recordedAt, accuracyM } = item.fix;
      return {
        title: displayName,
        subtitle: joinDetails(
          unit,
          formatAge(recordedAt, nowMs),
          isApproximate(accuracyM) && 'approximate',
        ),
      };
    }
    case 'vehicle':
      return {
        title: getVehicleName(item.vehicle),
        subtitle: joinDetails('Vehicle', formatAge(item.vehicle.recordedAt, nowMs)),
      };
    case 'incident':
      return {
        title: item.incident.title,
        subtitle: joinDetails(item.incident.isExercise && 'Exercise', item.incident.address),
      };
    case 'media': {
      const { caption, authorName, capturedAt } = item.media;
      return {
        title: caption || getMediaTypeLabel(item.media),
        subtitle: joinDetails(authorName, formatAge(capturedAt, nowMs)),
      };
    }
  }
}

/** Lists markers that are too close together for zooming to separate. Stale ones come first. */
export function ClusterSheet({ items, nowMs, onSelect, onClose }: ClusterSheetProps): ReactElement {
  const rows = items
    .map((item) => ({ item, appearance: describeItem(item, nowMs) }))
    .sort((left, right) => Number(right.appearance.isStale) - Number(left.appearance.isStale));
  return (
    <BottomSheet
      isVisible={items.length > 0}
      title={`${items.length} at this spot`}
      onClose={onClose}
    >
      <RowGroup>
        {rows.map(({ item, appearance }) => (
          <Row
            key={item.key}
            {...getRowText(item, nowMs)}
            leading={<MarkerSymbol {...appearance} />}
            trailing={
              appearance.isStale ? (
                <TrackingTag status="stale" />
              ) : (
                <Icon name="chevron-forward" color={colors.secondary} />
              )
            }
            onPress={() => onSelect(item)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
