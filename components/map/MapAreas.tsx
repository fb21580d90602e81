import { memo, type ReactElement } from 'react';

import { PRIORITY_STYLES } from '@/components/incidents/incidentLabels';
import { applyOpacity, tones } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import type { MapCoordinate, MapShapeColors } from '@/platform/map';
import type { IncidentArea, IncidentPriority } from '@/services/api/schema';

function getShapeColors(color: string): MapShapeColors {
  return { fillColor: applyOpacity(color, 0.12), strokeColor: applyOpacity(color, 0.6) };
}

interface AreaCircleProps extends MapCoordinate {
  radiusM: number;
  color: string;
}

export const AreaCircle = memo(function AreaCircle({
  color,
  ...circle
}: AreaCircleProps): ReactElement {
  const { MapCircle } = useViews();
  return <MapCircle {...circle} {...getShapeColors(color)} />;
});

interface IncidentAreaShapesProps {
  area: IncidentArea;
  priority: IncidentPriority;
}

export const IncidentAreaShapes = memo(function IncidentAreaShapes({
  area,
  priority,
}: IncidentAreaShapesProps): ReactElement {
  const { MapPolygon } = useViews();
  const color = tones[PRIORITY_STYLES[priority].tone].text;
  return (
    <>
      {area.polygons.map((vertices, index) => (
        <MapPolygon key={index} vertices={vertices} {...getShapeColors(color)} />
      ))}
      {area.circles.map((circle, index) => (
        <AreaCircle key={index} {...circle} color={color} />
      ))}
    </>
  );
});
