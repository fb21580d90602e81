import { useState, type ReactElement } from 'react';

import { SignOutDialog } from '@/components/auth/SignOutDialog';
import { LICENSE_TYPE_LABELS } from '@/components/license/licenseText';
import { IconTile, Row, RowGroup, SectionLabel, StatusTag } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useLicenseWarning } from '@/hooks/session/useLicenseWarning';
import { useTeams } from '@/hooks/useDirectory';
import type { License } from '@/services/api/schema';
import { formatCount, formatDate, formatDateTime, joinDetails } from '@/services/format';
import type { SignedInState } from '@/services/session/types';

export function AccountSection({ account }: { account: SignedInState }): ReactElement {
  const { agency, email, license, user } = account;
  const teams = useTeams().data ?? [];
  const teamNames = teams
    .filter(({ memberIds }) => memberIds.includes(user.id))
    .map(({ name }) => name);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <Row
          title={agency.name}
          subtitle={[email, joinDetails(...teamNames)].join('\n').trim()}
          leading={<IconTile icon="shield" tone="brand" />}
        />
        {license && <LicenseRow license={license} />}
        <Row
          title="Sign out"
          titleColor={tones.danger.text}
          leading={<IconTile icon="log-out-outline" tone="danger" />}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </RowGroup>
      {isConfirmingSignOut && <SignOutDialog onCancel={() => setIsConfirmingSignOut(false)} />}
    </>
  );
}

function LicenseRow({ license }: { license: License }): ReactElement {
  const warning = useLicenseWarning(license);
  return (
    <Row
      title={`${LICENSE_TYPE_LABELS[license.type]} license`}
      subtitle={
        warning
          ? `Ends ${formatDateTime(license.expiresAt)}`
          : `Valid until ${formatDate(license.expiresAt)}`
      }
      leading={<IconTile icon="ribbon" tone={warning ? 'attention' : 'info'} />}
      trailing={
        warning && (
          <StatusTag
            tone="attention"
            icon="time"
            label={warning.isLastDay ? 'Last day' : formatCount(warning.daysLeft, 'day')}
          />
        )
      }
    />
  );
}
