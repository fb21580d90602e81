import { useServices } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import type { License } from '@/services/api/schema';
import { getLicenseWarning, type LicenseWarning } from '@/services/license/licenseRules';
import { MINUTE_MS } from '@/services/time/durations';

export function useLicenseWarning(license: License | null): LicenseWarning | null {
  const { clock } = useServices();
  // Only renders again each minute. Its value can be older than `license`, which would add a day.
  useNow(MINUTE_MS);
  return getLicenseWarning(license, clock.getTimeMs());
}
