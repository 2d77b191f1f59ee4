import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import type { Point } from './LineChart';

// Small charts without axes. They are decorative: the figure above them carries the value.

const HEIGHT = 32;
const DOT_RADIUS = 4;
const EARLIER_BAR_OPACITY = 0.4;
/** Keeps a negligible change from filling the whole height. */
const MIN_Y_SPAN = 1;

/** Emphasises the last value. Null is missing data, drawn as a dot. */
export function BarSparkline({
  values,
  color,
}: {
  values: readonly (number | null)[];
  color: ColorName;
}): ReactElement {
  const backgroundColor = useColors()[color];
  const maxValue = Math.max(1, ...values.map((value) => value ?? 0));
  return (
    <View className="flex-row items-end gap-1.5" style={{ height: HEIGHT }}>
      {values.map((value, index) => (
        <View key={index} className="flex-1 items-center">
          {value === null ? (
            <View className="mb-0.5 h-[3px] w-[3px] rounded-full bg-muted" />
          ) : (
            <View
              className="self-stretch rounded"
              style={{
                backgroundColor,
                height: (HEIGHT * value) / maxValue,
                opacity: index === values.length - 1 ? 1 : EARLIER_BAR_OPACITY,
              }}
            />
          )}
        </View>
      ))}
    </View>
  );
}

/** `points` is sorted by `x`. Fewer than two draw nothing. */
export function LineSparkline({
  points,
  color,
}: {
  points: readonly Point[];
  color: ColorName;
}): ReactElement | null {
  const stroke = useColors()[color];
  const { width, onLayout } = useLayoutSize();
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const minY = Math.min(...points.map(({ y }) => y));
  const maxY = Math.max(minY + MIN_Y_SPAN, ...points.map(({ y }) => y));
  const xScale = scaleLinear([firstPoint.x, lastPoint.x], [DOT_RADIUS, width - DOT_RADIUS]);
  const yScale = scaleLinear([minY, maxY], [HEIGHT - DOT_RADIUS, DOT_RADIUS]);
  const path = line().curve(curveMonotoneX)(points.map(({ x, y }) => [xScale(x), yScale(y)]));
  return (
    <View style={{ height: HEIGHT }} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={path ?? ''}
            fill="none"
            stroke={stroke}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          <Circle cx={xScale(lastPoint.x)} cy={yScale(lastPoint.y)} r={DOT_RADIUS} fill={stroke} />
        </Svg>
      )}
    </View>
  );
}
