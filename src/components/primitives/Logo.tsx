import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '@/constants/colors';

export function Logo({ size }: { size: number }) {
  const { background, page, corner } = LOGO_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={background} />
      <Path d="M33 20h21l16 16v33a7 7 0 0 1-7 7H33a7 7 0 0 1-7-7V27a7 7 0 0 1 7-7z" fill={page} />
      <Path d="M54 20l16 16H59a5 5 0 0 1-5-5z" fill={corner} />
      <Circle cx={48} cy={54} r={13} fill={background} />
      <Circle cx={48} cy={51.5} r={4} fill={page} />
      <Path d="M46.2 53h3.6l1.4 8h-6.4z" fill={page} />
    </Svg>
  );
}
