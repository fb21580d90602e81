import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenOffsetContext } from '@/contexts/ScreenOffsetContext';
import { useSessionState } from '@/hooks/session/useSession';

import { Prompts } from './Prompts';

/** Moves `children` down while a prompt is shown, so that it covers no control and no message. */
export function PromptLayout({ children }: { children: ReactNode }): ReactElement {
  const { status } = useSessionState();
  const [screenOffset, setScreenOffset] = useState(0);
  return (
    <View style={styles.fill}>
      {status === 'active' && <Prompts />}
      <View style={styles.fill} onLayout={(event) => setScreenOffset(event.nativeEvent.layout.y)}>
        <ScreenOffsetContext value={screenOffset}>{children}</ScreenOffsetContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
