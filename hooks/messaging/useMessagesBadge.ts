import type { Tone } from '@/constants/theme';

export interface MessagesBadge {
  count: number;
  tone: Tone;
  description: string;
}
