import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 38, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 19, lineHeight: 26, fontWeight: '800' },
  editor: { fontSize: 17, lineHeight: 27, fontWeight: '400' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  menuItem: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  action: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallLabel: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  /** Five groups fit on a line of a dialog at 360 dp and a font scale of 1.3. */
  fingerprint: { fontSize: 13, lineHeight: 20, fontFamily: 'monospace' },
  monospace: { fontSize: 12, lineHeight: 14, fontFamily: 'monospace' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
