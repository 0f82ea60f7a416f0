import type {ReactElement} from 'react';
import Svg, {Line, Path} from 'react-native-svg';
import {pathOf, SIGNATURE_BOX, type Stroke} from '#common/domain/requests/signature';
import {useTheme} from '#common/theme';

const {width, height} = SIGNATURE_BOX;
export const SIGNATURE_SHAPE = {width: '100%', aspectRatio: width / height} as const;

/** Fills a box of `SIGNATURE_SHAPE`. */
export function SignatureLines({strokes}: {strokes: readonly Stroke[]}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} pointerEvents="none">
      <Line x1={24} x2={width - 24} y1={height - 56} y2={height - 56} stroke={colors.hairline} strokeWidth={2} />
      <Path
        d={pathOf(strokes)}
        fill="none"
        stroke={colors.text}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
