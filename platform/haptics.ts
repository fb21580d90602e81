export type HapticFeedback = 'selection' | 'send' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
