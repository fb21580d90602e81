import { createContext, use } from 'react';

export const ScreenOffsetContext = createContext(0);

/**
 * The distance from the top of the window to the screen, which is 0 unless a prompt is shown. A
 * `KeyboardAvoidingView` measures itself within its parent, so it needs this as its offset.
 */
export function useScreenOffset(): number {
  return use(ScreenOffsetContext);
}
