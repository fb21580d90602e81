import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface MapButtonsProps {
  /** Null disables the button. */
  onFitTeam: (() => void) | null;
  onRecenter: (() => void) | null;
  hasOpenCard: boolean;
}

/** Fills the space between the banners and the card. On a small phone, the card takes their place. */
export function MapButtons({ onFitTeam, onRecenter, hasOpenCard }: MapButtonsProps): ReactElement {
  const isHidden = useIsCompact() && hasOpenCard;
  return (
    <View style={[styles.area, hasOpenCard && styles.aboveCard]}>
      {!isHidden && (
        <>
          <IconButton
            icon="scan"
            label="Show the whole team"
            variant="overlay"
            shape="square"
            disabled={!onFitTeam}
            onPress={onFitTeam}
          />
          <IconButton
            icon="navigate"
            label="Center on my position"
            variant="overlay"
            shape="square"
            disabled={!onRecenter}
            onPress={onRecenter}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  aboveCard: { paddingBottom: spacing.md },
});
