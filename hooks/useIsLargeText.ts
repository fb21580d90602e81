import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from '@/constants/theme';

/** True when the font scale is so high that layouts omit decorative icons to keep words whole. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > fontScaleLimits.chrome;
}
