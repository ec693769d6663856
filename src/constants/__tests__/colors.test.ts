import { THEME_COLORS, TONES, type ThemeColors } from '@/constants/colors';

type ColorPair = Record<'foreground' | 'container', keyof ThemeColors>;

const { default: defaultTone, muted, primary, success, warning, error } = TONES;
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'fill'] as const;

const COLOR_PAIRS: ColorPair[] = [
  ...Object.values(TONES).filter(({ container }) => container !== 'fill'),
  ...[defaultTone, muted, primary, success, warning, error].flatMap(({ foreground }) =>
    NEUTRAL_BACKGROUNDS.map((container) => ({ foreground, container })),
  ),
  ...[primary, success, warning, error].map(({ container }): ColorPair => ({
    foreground: 'text',
    container,
  })),
];

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEME_COLORS))('%s theme', (_name, colors) => {
  test('keeps a contrast ratio of at least 4.5 for every text and background pair', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, container }) =>
        !(getContrastRatio(colors[foreground], colors[container]) >= 4.5),
    );

    expect(failingPairs).toEqual([]);
  });
});
