import type { ColorName } from './colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const TONES: Record<
  Tone,
  { background: ColorName; foreground: ColorName }
> = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  accent: { background: 'primaryContainer', foreground: 'accentForeground' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
};
