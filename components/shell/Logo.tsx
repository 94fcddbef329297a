import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme';

/** A roof over a courtyard, which is also the letter ㅁ of 마당. */
export function Logo({ size = 64 }: { size?: number }): ReactElement {
  const { primary, onAccent } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={primary} />
      <Path
        d="M20 36Q38 36 50 22Q62 36 80 36"
        fill="none"
        stroke={onAccent}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={31} y={47} width={38} height={30} rx={6} fill="none" stroke={onAccent} strokeWidth={7} />
      <Circle cx={50} cy={62} r={4.5} fill={onAccent} />
    </Svg>
  );
}
