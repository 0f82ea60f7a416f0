import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {makeStyles, useTheme} from '#common/theme';
import {useTextScale} from '#components/staff/useTextScale';
import {Text} from '#components/ui/Text';

export interface Bar {
  /** Under the axis. */
  tick: string;
  value: number;
  /** Stacked on top, in a second colour. */
  extra?: number;
}

interface Props {
  label: string;
  bars: Bar[];
  chosen: number | undefined;
  onChoose: (index: number | undefined) => void;
}

const HEIGHT = 200;
const AXIS_WIDTH = 36;
const TICK_WIDTH = 52;
const WIDEST_BAR = 44;

/** Up to four round steps that reach `most`. */
function gridLines(most: number): number[] {
  const power = 10 ** Math.floor(Math.log10(Math.max(1, most / 4)));
  const step = power * ([1, 2, 5].find(factor => factor * power * 4 >= most) ?? 10);
  return Array.from({length: Math.max(1, Math.ceil(most / step)) + 1}, (_, index) => index * step);
}

export function BarChart({label, bars, chosen, onChoose}: Props): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const [scale, probe] = useTextScale();
  const [width, setWidth] = useState(0);
  const lines = gridLines(Math.max(...bars.map(({value, extra = 0}) => value + extra)));
  const heightOf = (value: number): number => (value / (lines.at(-1) ?? 1)) * (HEIGHT - 1);
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.72);
  const tickWidth = TICK_WIDTH * scale;
  const tickEvery = Math.ceil(tickWidth / Math.max(1, slot));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, {paddingLeft: AXIS_WIDTH * scale, paddingVertical: 9 * scale}]}
    >
      {probe}
      {lines.map(line => (
        <Text
          key={line}
          variant="small"
          color="quiet"
          style={[styles.axis, {top: HEIGHT - heightOf(line), width: (AXIS_WIDTH - 8) * scale}]}
        >
          {line}
        </Text>
      ))}
      <View style={{height: HEIGHT}} onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} style={styles.layer}>
          {chosen !== undefined && <Rect x={chosen * slot} width={slot} height={HEIGHT} fill={colors.hover} />}
          {lines.map(line => {
            const y = Math.round(HEIGHT - heightOf(line)) - 0.5;
            return <Line key={line} x2={width} y1={y} y2={y} stroke={line === 0 ? colors.outline : colors.hairline} />;
          })}
          {bars.flatMap(({value, extra = 0}, index) => {
            const shape = {x: (index + 0.5) * slot - barWidth / 2, width: barWidth, rx: Math.min(2, barWidth / 4)};
            const top = HEIGHT - 1 - heightOf(value);
            return [
              <Rect key={index} {...shape} y={top} height={heightOf(value)} fill={colors.brand} />,
              // Outlined, so that it differs from the bar in more than colour.
              extra > 0 && (
                <Rect
                  key={`extra${index}`}
                  {...shape}
                  y={top - heightOf(extra)}
                  height={Math.max(1, heightOf(extra) - 1.5)}
                  fill={colors.warning.line}
                  stroke={colors.warning.text}
                />
              ),
            ];
          })}
        </Svg>
        <View style={styles.targets}>
          {bars.map((_, index) => (
            <Pressable
              key={index}
              accessible={false}
              tabIndex={-1}
              style={styles.target}
              onPress={() => onChoose(index)}
              onHoverIn={() => onChoose(index)}
              onHoverOut={() => onChoose(undefined)}
            />
          ))}
        </View>
      </View>
      <View style={{height: 16 * scale}}>
        {bars.map(({tick}, index) => {
          const left = (index + 0.5) * slot - tickWidth / 2;
          return (
            index % tickEvery === 0 &&
            left + tickWidth <= width + 12 && (
              <Text key={index} variant="small" color="quiet" center style={[styles.tick, {left, width: tickWidth}]}>
                {tick}
              </Text>
            )
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  chart: {width: '100%'},
  axis: {position: 'absolute', left: 0, textAlign: 'right'},
  layer: {position: 'absolute'},
  targets: {flex: 1, flexDirection: 'row'},
  target: {flex: 1},
  tick: {position: 'absolute', top: space.xs},
}));
