import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, SectionLabel, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useUnitStatus } from '@/hooks/incidents/useUnitStatus';
import type { IncidentUnit } from '@/services/api/schema';
import { joinDetails } from '@/services/format';
import type { FeedIncident } from '@/services/incidents/dispatchFeed';
import { RESPONDER_STATUSES } from '@/services/incidents/units';

import { STATUS_ACTIONS } from './incidentLabels';
import { StatusDeliveryBanner } from './StatusDeliveryBanner';

interface OwnUnitSectionProps {
  incident: FeedIncident;
  ownUnit: IncidentUnit | undefined;
}

/** A status that was not sent stays in view after the incident ends or the unit is taken off it. */
export function OwnUnitSection({ incident, ownUnit }: OwnUnitSectionProps): ReactElement | null {
  const actions = useUnitStatus(incident.id);
  const canSetStatus = ownUnit !== undefined && incident.status === 'active';
  if (!canSetStatus && !incident.unsentStatus) return null;

  return (
    <>
      <SectionLabel>{joinDetails('Your unit', ownUnit?.name)}</SectionLabel>
      <View style={styles.section}>
        {canSetStatus && (
          <View role="radiogroup" aria-label="Your unit’s status" style={styles.buttons}>
            {RESPONDER_STATUSES.map((status) => {
              const isCurrent = status === ownUnit.status;
              const { label, icon } = STATUS_ACTIONS[status];
              const color = isCurrent ? tones.info.onFill : colors.body;
              return (
                <Touchable
                  key={status}
                  role="radio"
                  aria-label={label}
                  aria-checked={isCurrent}
                  onPress={() => actions.setStatus(status)}
                  style={[styles.button, isCurrent && styles.currentButton]}
                >
                  <Icon
                    name={isCurrent ? 'checkmark-circle' : icon}
                    size={18}
                    color={isCurrent ? color : colors.secondary}
                  />
                  <AppText variant="label" color={color} align="center">
                    {label}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        )}
        <StatusDeliveryBanner unsentStatus={incident.unsentStatus} actions={actions} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: sizes.largeButton + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  currentButton: { borderColor: tones.info.fill, backgroundColor: tones.info.fill },
});
