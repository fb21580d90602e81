import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentTags } from '@/components/incidents/IncidentTags';
import { Avatar, Button, IconTile } from '@/components/ui';
import { usePlatform } from '@/contexts/AppContext';
import { formatAge, formatRole, joinDetails } from '@/services/format';
import { formatCompassPoint, formatSpeed } from '@/services/geo/format';
import { getMediaTypeLabel, getVehicleName, type MapItem } from '@/services/map/mapItems';
import { describeItem } from '@/services/map/markerAppearance';

import { CoordinateLine } from './CoordinateLine';
import { DetailCard } from './DetailCard';
import { MarkerSymbol } from './MarkerSymbol';
import { MemberDetails } from './MemberDetails';
import { MessageMemberButton } from './MessageMemberButton';
import { StatTiles } from './StatTiles';
import { TrackingTag } from './TrackingTag';

/** Below walking pace, a tracker's speed and heading are noise. */
const MIN_MOVING_SPEED_MPS = 0.5;

interface ItemCardProps<Kind extends MapItem['kind'] = MapItem['kind']> {
  item: Extract<MapItem, { kind: Kind }>;
  /** The distance and bearing from the user. */
  offset: string | null;
  nowMs: number;
  onClose: () => void;
}

export function ItemCard({ item, ...props }: ItemCardProps): ReactElement {
  switch (item.kind) {
    case 'member':
      return <MemberCard item={item} {...props} />;
    case 'vehicle':
      return <VehicleCard item={item} {...props} />;
    case 'incident':
      return <IncidentMapCard item={item} {...props} />;
    case 'media':
      return <MediaCard item={item} {...props} />;
  }
}

function MemberCard({ item, offset, nowMs, onClose }: ItemCardProps<'member'>): ReactElement {
  const { user, status } = item.member;
  return (
    <DetailCard
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={joinDetails(formatRole(user.role), user.unit)}
      tag={<TrackingTag status={status} />}
      action={<MessageMemberButton userId={user.id} />}
      onClose={onClose}
    >
      <MemberDetails fix={item.fix} offset={offset} nowMs={nowMs} />
    </DetailCard>
  );
}

function VehicleCard({ item, offset, nowMs, onClose }: ItemCardProps<'vehicle'>): ReactElement {
  const { measurementSystem } = usePlatform().systemSettings;
  const { unit, externalId, recordedAt, speedMps, heading } = item.vehicle;

  function formatMotion(): string | null {
    if (speedMps === null) return null;
    if (speedMps < MIN_MOVING_SPEED_MPS) return 'Stopped';
    const speed = formatSpeed(speedMps, measurementSystem);
    return heading === null ? speed : `${speed} ${formatCompassPoint(heading)}`;
  }

  return (
    <DetailCard
      leading={<IconTile icon="car" size={44} />}
      title={getVehicleName(item.vehicle)}
      subtitle={joinDetails('Vehicle', unit ? externalId : 'No unit')}
      tag={item.isStale && <TrackingTag status="stale" />}
      onClose={onClose}
    >
      <StatTiles
        stats={[
          { label: 'Updated', value: formatAge(recordedAt, nowMs) },
          { label: 'Distance', value: offset },
          { label: 'Speed', value: formatMotion() },
        ]}
      />
      <CoordinateLine coordinate={item} />
    </DetailCard>
  );
}

function IncidentMapCard({
  item,
  offset,
  nowMs,
  onClose,
}: ItemCardProps<'incident'>): ReactElement {
  const router = useRouter();
  const { id, title, address, reportedAt } = item.incident;
  return (
    <DetailCard
      leading={<MarkerSymbol {...describeItem(item, nowMs)} />}
      title={title}
      subtitle={address || 'No address given'}
      action={
        <Button
          label="Open incident"
          size="small"
          trailingIcon="arrow-forward"
          onPress={() => router.push(`/incident/${id}`)}
        />
      }
      onClose={onClose}
    >
      <StatTiles
        stats={[
          { label: 'Reported', value: formatAge(reportedAt, nowMs) },
          { label: 'Distance', value: offset },
        ]}
      />
      <CoordinateLine coordinate={item}>
        <IncidentTags incident={item.incident} />
      </CoordinateLine>
    </DetailCard>
  );
}

function MediaCard({ item, offset, nowMs, onClose }: ItemCardProps<'media'>): ReactElement {
  const router = useRouter();
  const { id, type, caption, capturedAt, authorName } = item.media;
  return (
    <DetailCard
      leading={<MarkerSymbol {...describeItem(item, nowMs)} />}
      title={caption || getMediaTypeLabel(item.media)}
      subtitle={authorName}
      action={
        <Button
          label={`Open ${type}`}
          size="small"
          icon="expand"
          onPress={() => router.push(`/media/${id}`)}
        />
      }
      onClose={onClose}
    >
      <StatTiles
        stats={[
          { label: 'Taken', value: formatAge(capturedAt, nowMs) },
          { label: 'Distance', value: offset },
        ]}
      />
      <CoordinateLine coordinate={item} />
    </DetailCard>
  );
}
