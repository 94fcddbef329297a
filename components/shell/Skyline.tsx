import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

const towers = [
  { x: 0, height: 44 },
  { x: 28, height: 68 },
  { x: 56, height: 54 },
];

/** Three apartment towers, as decoration. */
export function Skyline({ width, color }: { width: number; color: string }): ReactElement {
  return (
    <Svg width={width} height={width * 0.85} viewBox="0 0 80 68" aria-hidden>
      {towers.map(({ x, height }) => (
        <G key={x} fill={color}>
          <Rect x={x} y={68 - height} width={24} height={height + 4} rx={3} opacity={0.16} />
          {Array.from({ length: Math.floor(height / 11) * 2 }, (_, index) => (
            <Rect
              key={index}
              x={x + 5 + (index % 2) * 9}
              y={74 - height + Math.floor(index / 2) * 11}
              width={5}
              height={5}
              rx={1}
              opacity={0.26}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}
