import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';

const SIZE = 184;
const RADIUS = SIZE / 2;
const THICKNESS = 20;
const GAP_RADIANS = 0.025;

interface Slice {
  value: number;
  color: ColorName;
}

const layOutSlices = pie<Slice>()
  .value((slice) => slice.value)
  .sort(null)
  .padAngle(GAP_RADIANS);

const createSlicePath = arc<PieArcDatum<Slice>>()
  .innerRadius(RADIUS - THICKNESS)
  .outerRadius(RADIUS)
  .cornerRadius(4);

interface Props extends PropsWithChildren {
  /** A text summary of the chart for screen readers. */
  accessibilityLabel: string;
  /** Drawn clockwise from the top. */
  slices: Slice[];
}

/** The parts of a whole, around `children`. */
export function DonutChart({ accessibilityLabel, slices, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE, padding: THICKNESS + 4 }}
    >
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        {layOutSlices(slices).map((slice) => (
          <Path
            key={slice.index}
            d={createSlicePath(slice) ?? ''}
            fill={colors[slice.data.color]}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}
