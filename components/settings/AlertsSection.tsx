import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, Chip, IconTile, Row, RowGroup, SectionLabel } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';
import { useAlertObstacles, useTracking } from '@/hooks/settings/useDeviceState';
import { usePermissionFixes, type PermissionFix } from '@/hooks/settings/usePermissionFixes';
import type { AlertObstacle } from '@/services/alerts/alertObstacles';

import { OBSTACLE_MESSAGES } from './alertObstacleText';

export function AlertsSection(): ReactElement {
  const { alerts } = useServices();
  const obstacles = useAlertObstacles();
  const permissionFixes = usePermissionFixes();
  const { config } = useTracking();
  const test = useMutation({ mutationFn: () => alerts.raiseTestAlert() });
  const isReady = obstacles.length === 0;
  const fixes: Record<AlertObstacle, PermissionFix | undefined> = {
    notificationsOff: permissionFixes.notifications,
    batteryOptimization: permissionFixes.batteryOptimization,
    backgroundLocationOff: permissionFixes.location,
    trackingOff: undefined,
  };
  const trackingAdvice =
    config.lockedByConsole && !config.enabled
      ? 'Ask command to turn it on.'
      : 'Turn it on under Location.';

  function describeTest(): string {
    if (test.isError) return 'The test alert could not be shown.';
    if (!test.isSuccess) return isReady ? 'Also with the app closed' : 'See why below';
    return obstacles.includes('notificationsOff')
      ? 'Test blocked: notifications are off.'
      : 'Test sent. Nothing? Check Do Not Disturb.';
  }

  return (
    <>
      <SectionLabel>Alerts</SectionLabel>
      <RowGroup>
        <Row
          title={isReady ? 'Alerts are ready' : 'Alerts may not arrive'}
          subtitle={describeTest()}
          leading={
            <IconTile
              icon={isReady ? 'notifications' : 'notifications-off'}
              tone={isReady ? 'good' : 'attention'}
            />
          }
          trailing={<Chip label="Test" aria-label="Test alert" onPress={() => test.mutate()} />}
        />
        {obstacles.map((obstacle) => (
          <Banner
            key={obstacle}
            isFlush
            tone="attention"
            icon="warning"
            message={
              obstacle === 'trackingOff'
                ? `${OBSTACLE_MESSAGES[obstacle]} ${trackingAdvice}`
                : OBSTACLE_MESSAGES[obstacle]
            }
            action={fixes[obstacle]}
          />
        ))}
      </RowGroup>
    </>
  );
}
