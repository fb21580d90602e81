import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

export function useIsCompact(): boolean {
  return useWindowDimensions().width < sizes.compactWidth;
}
