import { area, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { TRACK_OPACITY, type ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';

import { ChartFrame, type ChartProps, type Scales } from './ChartFrame';

/** Keeps a dot at either end inside the chart. */
const X_PADDING_SHARE = 0.025;
const MIN_Y_SPAN = 1;
const MAX_LARGE_DOT_COUNT = 40;

export interface Point {
  x: number;
  y: number;
}

export interface LineSeries {
  /** Sorted by `x`. */
  points: readonly Point[];
  color: ColorName;
  variant: 'line' | 'area' | 'dashed' | 'dots';
}

function SeriesShape({
  series: { points, color, variant },
  xScale,
  yScale,
}: Scales & { series: LineSeries }): ReactElement | null {
  const colors = useColors();
  const positions = points.map(({ x, y }): [number, number] => [xScale(x), yScale(y)]);
  const lastPosition = positions.at(-1);
  if (!lastPosition) return null;

  if (variant === 'dots') {
    const radius = points.length > MAX_LARGE_DOT_COUNT ? 1.5 : 3.5;
    return (
      <>
        {positions.map(([x, y], index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={radius}
            fill={colors.surface}
            stroke={colors[color]}
            strokeWidth={radius / 2.5}
          />
        ))}
      </>
    );
  }

  const lineProps = {
    d: line().curve(curveMonotoneX)(positions) ?? '',
    stroke: colors[color],
    fill: 'none',
  };
  if (variant === 'dashed')
    return <Path {...lineProps} strokeWidth={1.5} strokeDasharray={[3, 4]} />;

  const createAreaPath = area()
    .curve(curveMonotoneX)
    .y0(Math.max(...yScale.range()));
  return (
    <>
      {variant === 'area' && (
        <Path
          d={createAreaPath(positions) ?? ''}
          fill={colors[color]}
          fillOpacity={TRACK_OPACITY}
        />
      )}
      <Path {...lineProps} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" />
      <Circle cx={lastPosition[0]} cy={lastPosition[1]} r={4} fill={colors[color]} />
    </>
  );
}

function SelectionMarker({ point, xScale, yScale }: Scales & { point: Point }): ReactElement {
  const colors = useColors();
  const [bottomY, topY] = yScale.range();
  const x = xScale(point.x);
  return (
    <>
      <Line x1={x} x2={x} y1={topY} y2={bottomY} stroke={colors.muted} />
      <Circle
        cx={x}
        cy={yScale(point.y)}
        r={5}
        fill={colors.text}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </>
  );
}

function getYDomain(series: readonly LineSeries[], includesZero: boolean): [number, number] {
  const values = series.flatMap(({ points }) => points.map(({ y }) => y));
  if (includesZero || values.length === 0)
    return [Math.min(0, ...values), Math.max(MIN_Y_SPAN, ...values)];
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, MIN_Y_SPAN - (max - min)) / 2;
  return [min - padding, max + padding];
}

export function findNearestPoint<P extends Point>(points: readonly P[], x: number): P | undefined {
  return [...points].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x))[0];
}

interface Props extends ChartProps {
  /** Later series are drawn on top. */
  series: readonly LineSeries[];
  /** Linear, so a day offset as `x` gives a true time axis. */
  xDomain: readonly [number, number];
  includesZero?: boolean;
  selectedPoint?: Point;
  onTouch?: (x: number) => void;
}

export function LineChart({
  series,
  xDomain: [minX, maxX],
  includesZero = false,
  selectedPoint,
  ...frameProps
}: Props): ReactElement {
  const xPadding = (maxX - minX) * X_PADDING_SHARE;
  return (
    <ChartFrame
      {...frameProps}
      xDomain={[minX - xPadding, maxX + xPadding]}
      yDomain={getYDomain(series, includesZero)}
    >
      {(scales) => (
        <>
          {series.map((singleSeries, index) => (
            <SeriesShape key={index} {...scales} series={singleSeries} />
          ))}
          {selectedPoint && <SelectionMarker {...scales} point={selectedPoint} />}
        </>
      )}
    </ChartFrame>
  );
}
