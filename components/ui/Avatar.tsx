import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, type GradientName } from '@/constants/theme';
import { getInitials } from '@/services/format';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

const DEFAULT_SIZE = 44;

function getCircleStyle(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size / 2 };
}

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = DEFAULT_SIZE }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, styles.person, getCircleStyle(size)]}>
      <AppText variant="bodyStrong" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

interface IconAvatarProps {
  icon: IconName;
  gradient: GradientName;
  size?: number;
}

export function IconAvatar({ icon, gradient, size = DEFAULT_SIZE }: IconAvatarProps): ReactElement {
  return (
    <Gradient name={gradient} style={[styles.circle, getCircleStyle(size)]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={colors.title} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
  person: { backgroundColor: colors.raised },
});
