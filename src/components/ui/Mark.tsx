import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK } from '@/constants/mark';
import { useColors } from '@/context/appearance';

export function Mark({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {MARK.colors.map((color, index) => (
        <Path
          key={color}
          d={MARK.arcPath}
          transform={`rotate(${index * 90} 50 50)`}
          stroke={colors[color]}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          fill="none"
        />
      ))}
    </Svg>
  );
}
