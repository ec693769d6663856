export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
} as const;

export const RADII = {
  badge: 8,
  chip: 10,
  tile: 12,
  button: 12,
  card: 16,
  sheet: 24,
  full: 999,
} as const;

export const SIZES = {
  border: 1,
  /** Marks focus or selection. */
  thickBorder: 2,
  thinTrack: 4,
  track: 8,
  touchTarget: 48,
  button: 52,
  compactControl: 40,
  chip: 34,
  row: 60,
  iconTile: 40,
  rowThumbnail: 52,
  tabBar: 62,
  header: 72,
  /** The width that the label below an action's icon takes unless it needs more. */
  actionLabel: 68,
  smallLogo: 44,
  logo: 84,
} as const;

export const MAX_WIDTHS = { headline: 280, message: 324, dialog: 400, sheet: 640 } as const;

export const ICON_SIZES = { xs: 14, sm: 18, md: 20, lg: 22, xl: 26, xxl: 32 } as const;

export const ROW_PADDING = { horizontal: 14, vertical: 11 } as const;
