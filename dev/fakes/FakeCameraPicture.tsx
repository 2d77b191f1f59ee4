import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

/** Widths of alternating bars and gaps. */
const BAR_PATTERN = [2, 2, 2, 6, 4, 2, 2, 4, 6, 2, 2, 2, 4, 4, 2, 6, 2, 2, 8, 2, 2, 4, 4, 2];

/** A carton with a barcode, in place of the camera's picture. */
export function FakeCameraPicture({ isTorchOn }: { isTorchOn: boolean }): ReactElement {
  return (
    <Svg
      testID="fake-camera-picture"
      width="100%"
      height="100%"
      viewBox="0 0 360 720"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G opacity={isTorchOn ? 1 : 0.85}>
        <Rect width={360} height={720} fill="#8A7B6A" />
        <G transform="rotate(-4 180 360)">
          <Rect x={64} y={90} width={232} height={680} rx={14} fill="#6F9E86" />
          <Circle cx={180} cy={186} r={48} fill="#F1E3C2" />
          <Rect x={92} y={310} width={176} height={100} rx={8} fill="#FFFFFF" />
          <Line
            x1={106}
            x2={254}
            y1={360}
            y2={360}
            stroke="#1A1A1A"
            strokeWidth={72}
            strokeDasharray={BAR_PATTERN}
          />
        </G>
      </G>
    </Svg>
  );
}
