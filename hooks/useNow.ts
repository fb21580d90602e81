import { useEffect, useState } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { Timer } from '@/services/time/Timer';

/** The server's time in Unix milliseconds, updated every `intervalMs` while in the foreground. */
export function useNow(intervalMs: number): number {
  const platform = usePlatform();
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const timer = new Timer(platform.clock, updateTime);
    function updateTime(): void {
      if (!platform.appState.isForeground()) return;
      setNowMs(clock.getTimeMs());
      timer.start(intervalMs);
    }
    timer.start(intervalMs);
    const unsubscribe = platform.appState.onForegroundChange(updateTime);
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, [clock, intervalMs, platform]);

  return nowMs;
}
