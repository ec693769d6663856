const LIGHT_COLORS = {
  background: '#F3F5F8',
  surface: '#FFFFFF',
  fill: '#E9EDF2',
  border: '#DCE3EC',
  text: '#0B1220',
  mutedText: '#5B6B81',
  primary: '#1D4ED8',
  onPrimary: '#FFFFFF',
  primaryText: '#1D4ED8',
  primaryContainer: '#E3EAFB',
  success: '#0A7550',
  successContainer: '#DCF3EA',
  warning: '#9A5405',
  warningContainer: '#FCEFD9',
  error: '#C81E1E',
  onError: '#FFFFFF',
  errorContainer: '#FCE8E8',
  pressed: 'rgba(11, 18, 32, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.53)',
  shadow: 'rgba(11, 18, 32, 0.16)',
  primaryShadow: 'rgba(29, 78, 216, 0.35)',
  /** Background of badges and labels that are drawn over a photo. */
  imageOverlay: 'rgba(11, 18, 32, 0.8)',
  /** Tint over a selected thumbnail. */
  selectionOverlay: 'rgba(29, 78, 216, 0.18)',
  /** Fill of the selection mark on an unselected thumbnail. */
  markOverlay: 'rgba(0, 0, 0, 0.28)',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: '#0B0F14',
  surface: '#141A22',
  fill: '#1F2731',
  border: '#29323D',
  text: '#F1F5F9',
  mutedText: '#93A0B1',
  primary: '#3B66E0',
  primaryText: '#8FABF8',
  primaryContainer: '#1B2540',
  success: '#34D399',
  successContainer: '#0F2E25',
  warning: '#F0A93F',
  warningContainer: '#2F2510',
  error: '#F67D81',
  onError: '#0B0F14',
  errorContainer: '#33191B',
  pressed: 'rgba(255, 255, 255, 0.1)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export const THEME_COLORS = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  black: {
    ...DARK_COLORS,
    background: '#000000',
    surface: '#0D0D0D',
    fill: '#1C1C1E',
    border: '#28282B',
  },
  /** Camera and Viewer use this theme whatever the user's preference. */
  media: { ...DARK_COLORS, background: '#000000' },
} satisfies Record<string, ThemeColors>;

export type ThemeName = keyof typeof THEME_COLORS;

/** Each tone pairs a text or icon color with the tinted container that it is legible on. */
export const TONES = {
  default: { foreground: 'text', container: 'fill' },
  muted: { foreground: 'mutedText', container: 'fill' },
  primary: { foreground: 'primaryText', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  onPrimary: { foreground: 'onPrimary', container: 'primary' },
  onError: { foreground: 'onError', container: 'error' },
} as const satisfies Record<string, Record<'foreground' | 'container', keyof ThemeColors>>;

export type Tone = keyof typeof TONES;

export const DISABLED_OPACITY = 0.45;

export const LOGO_COLORS = { background: '#1D4ED8', page: '#FFFFFF', corner: '#A9BDF5' };

/** Behind the transparent areas of a photo in both themes, as in its thumbnail and its PDF page. */
export const PHOTO_BACKGROUND = { backgroundColor: '#FFFFFF' };
