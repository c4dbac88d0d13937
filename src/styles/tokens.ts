import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { input: 12, card: 16, sheet: 20, pill: 999 };
export const sizes = { touchTarget: 44, button: 52, input: 48 };
export const opacities = { pressed: 0.65, disabled: 0.45 };
/** The limit of the system's text size. */
export const MAX_FONT_SCALE = 1.6;
export const MOTION_DURATION_MS = 200;

const HEADING_FONT = 'Comfortaa-Bold';

export const typography = {
  screenTitle: { fontFamily: HEADING_FONT, fontSize: 28, lineHeight: 36 },
  detailTitle: { fontFamily: HEADING_FONT, fontSize: 24, lineHeight: 32 },
  figure: { fontFamily: HEADING_FONT, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: HEADING_FONT, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: HEADING_FONT, fontSize: 16, lineHeight: 22 },
  itemTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
