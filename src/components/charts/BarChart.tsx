import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/context/appearance';
import { clampNumber } from '@/domain/numbers';
import { useEasedValue } from '@/hooks/useEasedValue';

import { ChartFrame, type ChartProps, type Scales } from './ChartFrame';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_SHARE_OF_SLOT = 0.66;
const MAX_BAR_WIDTH = 26;
/** Keeps a logged zero visible. */
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.45;

interface BarProps {
  x: number;
  width: number;
  baselineY: number;
  height: number;
  fill: string;
}

function Bar({ baselineY, height, ...rectProps }: BarProps): ReactElement {
  const easedHeight = useEasedValue(Math.max(height, MIN_BAR_HEIGHT));
  const animatedProps = useAnimatedProps(() => ({
    y: baselineY - easedHeight.get(),
    height: easedHeight.get(),
  }));
  return (
    <AnimatedRect
      {...rectProps}
      rx={Math.min(rectProps.width / 2, 6)}
      animatedProps={animatedProps}
    />
  );
}

interface BarSeries {
  color: ColorName;
  /** Null is missing data, drawn as a dot. */
  values: readonly (number | null)[];
}

function BarGroup({
  series,
  index,
  xScale,
  yScale,
}: Scales & { series: readonly BarSeries[]; index: number }): ReactElement {
  const colors = useColors();
  const baselineY = yScale(0);
  if (series.every(({ values }) => values[index] === null)) {
    return <Circle cx={xScale(index)} cy={baselineY - 5} r={1.5} fill={colors.muted} />;
  }
  const width = Math.min(
    ((xScale(1) - xScale(0)) * BAR_SHARE_OF_SLOT) / series.length,
    MAX_BAR_WIDTH,
  );
  const startX = xScale(index) - (width * series.length) / 2;
  return (
    <>
      {series.map(({ color, values }, seriesIndex) => (
        <Bar
          key={color}
          x={startX + width * seriesIndex}
          width={width}
          baselineY={baselineY}
          height={baselineY - yScale(values[index] ?? 0)}
          fill={colors[color]}
        />
      ))}
    </>
  );
}

function TargetLine({
  targets,
  xScale,
  yScale,
}: Scales & { targets: readonly number[] }): ReactElement {
  const colors = useColors();
  const points = targets.flatMap((target, index): [number, number][] => [
    [xScale(index - 0.5), yScale(target)],
    [xScale(index + 0.5), yScale(target)],
  ]);
  return (
    <Path d={line()(points) ?? ''} fill="none" stroke={colors.muted} strokeDasharray={[4, 4]} />
  );
}

interface Props extends ChartProps {
  /** Several series are drawn side by side. An axis label's `x` is an index into `values`. */
  series: readonly BarSeries[];
  /** One target for each index, drawn as a dashed step line. */
  targets?: readonly number[];
  selectedIndex?: number | null;
  onSelect?: (index: number) => void;
}

export function BarChart({
  series,
  targets,
  selectedIndex = null,
  onSelect,
  ...chartProps
}: Props): ReactElement {
  const slotCount = series[0]?.values.length ?? 0;
  const allValues = series.flatMap(({ values }) => values.map((value) => value ?? 0));
  return (
    <ChartFrame
      {...chartProps}
      xDomain={[-0.5, slotCount - 0.5]}
      yDomain={[0, Math.max(3, ...allValues, ...(targets ?? []))]}
      onTouch={onSelect && ((x) => onSelect(clampNumber(Math.round(x), 0, slotCount - 1)))}
    >
      {(scales) => (
        <>
          {Array.from({ length: slotCount }, (_, index) => (
            <G
              key={index}
              opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
            >
              <BarGroup {...scales} series={series} index={index} />
            </G>
          ))}
          {targets && <TargetLine {...scales} targets={targets} />}
        </>
      )}
    </ChartFrame>
  );
}
