import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Banner } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useVehicles } from '@/hooks/positions/usePositions';
import { useAccount } from '@/hooks/session/useSession';
import { formatTimestamp } from '@/services/format';
import type { FeedIncident } from '@/services/incidents/dispatchFeed';
import { getClosedAtMs } from '@/services/incidents/grouping';
import { findUnit } from '@/services/incidents/units';

import { CallSummary } from './CallSummary';
import { ENDED_LABELS } from './incidentLabels';
import { IncidentLocationCard } from './IncidentLocationCard';
import { NoteList } from './NoteList';
import { OwnUnitSection } from './OwnUnitSection';
import { UnitList } from './UnitList';

interface IncidentDetailsProps {
  incident: FeedIncident;
  nowMs: number;
}

export function IncidentDetails({ incident, nowMs }: IncidentDetailsProps): ReactElement {
  const ownUnit = findUnit(incident, useAccount()?.user.unit ?? '');
  const vehicles = useVehicles();
  return (
    <>
      <OfflineBanner message="Offline. Details may be out of date." style={styles.banner} />
      {incident.isExercise && (
        <Banner
          tone="brand"
          icon="school"
          message="Exercise. This is not a real incident."
          style={styles.banner}
        />
      )}
      {incident.status !== 'active' && (
        <Banner
          icon={incident.status === 'closed' ? 'checkmark-circle' : 'close-circle'}
          tone={incident.status === 'closed' ? 'neutral' : 'attention'}
          message={`${ENDED_LABELS[incident.status]} at ${formatTimestamp(getClosedAtMs(incident), nowMs)}.`}
          style={styles.banner}
        />
      )}
      <IncidentLocationCard incident={incident} vehicles={vehicles} nowMs={nowMs} />
      <OwnUnitSection incident={incident} ownUnit={ownUnit} />
      <UnitList incident={incident} ownUnit={ownUnit} vehicles={vehicles} nowMs={nowMs} />
      <NoteList notes={incident.notes} nowMs={nowMs} />
      <CallSummary incident={incident} nowMs={nowMs} />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
