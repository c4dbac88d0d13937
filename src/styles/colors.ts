export const lightPalette = {
  primary: '#40E0D0',
  onPrimary: '#04222B',
  accentForeground: '#00707A',
  primaryContainer: '#E6FBF9',
  primaryContainerStrong: '#C9F6F2',
  background: '#FFFFFF',
  surface: '#F8F9FA',
  surfaceVariant: '#EBEEF0',
  surfaceRaised: '#FFFFFF',
  onSurface: '#111827',
  onSurfaceVariant: '#5B6570',
  divider: '#E1E5E8',
  outline: '#848E97',
  warning: '#8A4B00',
  warningContainer: '#FFF1DC',
  success: '#1B6E30',
  successContainer: '#E2F5E6',
  error: '#B3122F',
  errorContainer: '#FDE7EA',
  scrim: '#00000073',
  shadow: '#1118272E',
  position: '#2F80ED',
  positionHalo: '#2F80ED33',
  onPhoto: '#FFFFFF',
  photoBackdrop: '#000000',
  mapLand: '#ECEFE9',
  mapPark: '#D3EBCB',
  mapWater: '#BCDFF3',
  mapRoad: '#FFFFFF',
  mapTrail: '#B5D3AC',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  primary: '#40E0D0',
  onPrimary: '#04222B',
  accentForeground: '#40E0D0',
  primaryContainer: '#162D2C',
  primaryContainerStrong: '#1D4543',
  background: '#101214',
  surface: '#1A1F23',
  surfaceVariant: '#2B3137',
  surfaceRaised: '#101214',
  onSurface: '#F9FAFB',
  onSurfaceVariant: '#9FB0B8',
  divider: '#2B3137',
  outline: '#6B7780',
  warning: '#FFC46B',
  warningContainer: '#3A2A10',
  success: '#7BD88F',
  successContainer: '#16301D',
  error: '#FF8A8A',
  errorContainer: '#3B1A1D',
  scrim: '#000000A6',
  shadow: '#00000080',
  position: '#5AA2FF',
  positionHalo: '#5AA2FF33',
  onPhoto: '#FFFFFF',
  photoBackdrop: '#000000',
  mapLand: '#1A2025',
  mapPark: '#1B3125',
  mapWater: '#16384E',
  mapRoad: '#333C44',
  mapTrail: '#28432F',
};

export interface Tint {
  background: string;
  foreground: string;
}

export const lightTints: Tint[] = [
  { background: '#CFF5F0', foreground: '#005A62' },
  { background: '#FFE3C4', foreground: '#7A3E00' },
  { background: '#E2DDFF', foreground: '#43309B' },
  { background: '#D7F0CF', foreground: '#245B18' },
  { background: '#FFDCE4', foreground: '#8E1B3A' },
  { background: '#D6E8FF', foreground: '#174A8C' },
];

export const darkTints: Tint[] = [
  { background: '#17433F', foreground: '#9DF0E6' },
  { background: '#4A3113', foreground: '#FFD7A8' },
  { background: '#332B63', foreground: '#D5CDFF' },
  { background: '#24421D', foreground: '#BFE8B2' },
  { background: '#53202F', foreground: '#FFC6D4' },
  { background: '#1C385E', foreground: '#C0DBFF' },
];

export const logoColors = ['#00707A', '#14AAA8', '#40E0D0'];
