import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { IncidentScreen } from '@/components/incidents/IncidentScreen';

export default function IncidentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <IncidentScreen incidentId={id} />;
}
