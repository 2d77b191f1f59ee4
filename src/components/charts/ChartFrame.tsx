import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';

import { TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/context/appearance';
import { clampNumber } from '@/domain/numbers';
import { useFormatter } from '@/hooks/useFormatter';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const TOP_MARGIN = 10;
const X_AXIS_HEIGHT = 22;
const Y_AXIS_GAP = 10;
const Y_TICK_COUNT = 3;
const CHARACTER_WIDTH = 6.5;

export interface AxisLabel {
  x: number;
  text: string;
}

export interface Scales {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

export interface ChartProps {
  /** A text summary of the chart for screen readers. */
  accessibilityLabel: string;
  xLabels: readonly AxisLabel[];
  /** Defaults to a short number such as "2k". */
  formatTick?: (value: number) => string;
  height?: number;
}

interface Props extends ChartProps {
  xDomain: readonly [number, number];
  /** Extended to round ticks. */
  yDomain: readonly [number, number];
  onTouch?: (x: number) => void;
  children: (scales: Scales) => ReactNode;
}

function useShortNumberFormat(maxValue: number): (value: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (value) => {
    if (Math.abs(value) < 1000 || maxValue < 2000) return formatNumber(value, 2);
    if (maxValue < 2e6) return t('common.thousands', { value: formatNumber(value / 1000, 2) });
    return t('common.millions', { value: formatNumber(value / 1e6, 2) });
  };
}

function clampLabelCenter(centerX: number, text: string, chartWidth: number): number {
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
  return clampNumber(centerX, halfWidth, chartWidth - halfWidth);
}

/** The grid, axes and touch handling that all charts share. */
export function ChartFrame(props: Props): ReactElement {
  const {
    accessibilityLabel,
    xLabels,
    formatTick,
    height = 160,
    xDomain,
    yDomain,
    onTouch,
    children,
  } = props;
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const yScale = scaleLinear(yDomain, [height - X_AXIS_HEIGHT, TOP_MARGIN]).nice(Y_TICK_COUNT);
  const formatShortNumber = useShortNumberFormat(Math.max(...yScale.domain().map(Math.abs)));
  const ticks = yScale
    .ticks(Y_TICK_COUNT)
    .map((value) => ({ y: yScale(value), text: (formatTick ?? formatShortNumber)(value) }));
  const plotWidth =
    width - Y_AXIS_GAP - CHARACTER_WIDTH * Math.max(...ticks.map(({ text }) => text.length));
  const xScale = scaleLinear(xDomain, [0, plotWidth]);
  const { fontFamily, fontSize } = TEXT_STYLES.footnote;
  const textProps = { fontFamily, fontSize, fill: colors.muted };

  function handleTouch(event: GestureResponderEvent): void {
    onTouch?.(xScale.invert(event.nativeEvent.locationX));
  }

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={{ height }}
      onLayout={onLayout}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          {ticks.map(({ y, text }) => (
            <G key={y}>
              <Line
                x1={0}
                x2={plotWidth}
                y1={y}
                y2={y}
                stroke={colors.muted}
                strokeOpacity={0.16}
              />
              <SvgText {...textProps} x={width} y={y + 4} textAnchor="end">
                {text}
              </SvgText>
            </G>
          ))}
          {xLabels.map(({ x, text }) => (
            <SvgText
              key={x}
              {...textProps}
              x={clampLabelCenter(xScale(x), text, width)}
              y={height - 4}
              textAnchor="middle"
            >
              {text}
            </SvgText>
          ))}
          {children({ xScale, yScale })}
        </Svg>
      )}
      {onTouch && (
        <View
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderMove={handleTouch}
          onResponderRelease={handleTouch}
        />
      )}
    </View>
  );
}
