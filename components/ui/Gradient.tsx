import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '@/constants/theme';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = {
  diagonal: { x: 1, y: 1 },
  horizontal: { x: 1, y: 0 },
  vertical: { x: 0, y: 1 },
};

interface GradientProps extends ViewProps {
  name: GradientName;
  direction?: keyof typeof END_POINTS;
}

export function Gradient({
  name,
  direction = 'diagonal',
  ...viewProps
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={START_POINT}
      end={END_POINTS[direction]}
      {...viewProps}
    />
  );
}
