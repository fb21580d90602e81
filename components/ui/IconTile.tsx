import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconTile({
  icon,
  tone = 'info',
  size = 40,
  shape = 'square',
}: IconTileProps): ReactElement {
  const { tint, border, text } = tones[tone];
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tint, borderColor: border },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
