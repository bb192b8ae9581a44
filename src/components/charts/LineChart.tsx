import React, {useState} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Text as SvgText,
} from 'react-native-svg';
import {useFormatters} from '../../lib/hooks/useFormatters';
import {FONTS, useThemeColors} from '../../styles/theme';
import {
  computeTicks,
  findNearestIndex,
  formatPoints,
  type Series,
} from './chartGeometry';

const HEIGHT = 160;
const PLOT_TOP = 10;
const PLOT_BOTTOM = HEIGHT - 24;
const MARKER_RADIUS = 5;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 6.5;
const LABEL_GAP = 8;

interface LineChartProps {
  /** The text alternative. */
  label: string;
  series: Series;
  /** Drawn dashed behind `series`. */
  comparisonSeries: Series;
  /** Spread evenly along the horizontal axis: start, middle and end. */
  axisLabels: readonly [string, string, string];
  isZeroBased: boolean;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const LineChart: React.FC<LineChartProps> = ({
  label,
  series,
  comparisonSeries,
  axisLabels,
  isZeroBased,
  selectedIndex,
  onSelect,
}) => {
  const colors = useThemeColors();
  const {formatNumber} = useFormatters();
  const [width, setWidth] = useState(0);

  const knownValues = [...series, ...comparisonSeries].filter(
    value => value !== null,
  );
  const ticks = computeTicks(isZeroBased ? [0, ...knownValues] : knownValues);
  const [minimum, maximum] = [ticks[0], ticks[ticks.length - 1]];
  const plotLeft =
    formatNumber(maximum).length * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const plotRight = width - MARKER_RADIUS - 1;
  const plotWidth = plotRight - plotLeft;

  const getX = (index: number) =>
    plotLeft + (plotWidth * index) / Math.max(1, series.length - 1);
  const getY = (value: number) =>
    PLOT_BOTTOM -
    ((PLOT_BOTTOM - PLOT_TOP) * (value - minimum)) / (maximum - minimum);
  const listPoints = (values: Series) =>
    values.flatMap((value, index) =>
      value === null ? [] : {x: getX(index), y: getY(value)},
    );
  const handleTouch = ({nativeEvent}: GestureResponderEvent) =>
    onSelect(
      findNearestIndex(series, (nativeEvent.locationX - plotLeft) / plotWidth),
    );

  const points = listPoints(series);
  const baseline = [
    {x: plotRight, y: PLOT_BOTTOM},
    {x: points[0].x, y: PLOT_BOTTOM},
  ];
  const markerX = getX(selectedIndex);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{height: HEIGHT}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}>
      {width > 0 && (
        <View pointerEvents="none">
          <Svg width={width} height={HEIGHT}>
            <G
              fill={colors.textMuted}
              fontFamily={FONTS.regular}
              fontSize={LABEL_FONT_SIZE}>
              {ticks.map(tick => (
                <G key={tick}>
                  <Line
                    x1={plotLeft}
                    x2={plotRight}
                    y1={getY(tick)}
                    y2={getY(tick)}
                    stroke={colors.border}
                  />
                  <SvgText x={0} y={getY(tick) + 4}>
                    {formatNumber(tick)}
                  </SvgText>
                </G>
              ))}
              {(['start', 'middle', 'end'] as const).map((anchor, index) => (
                <SvgText
                  key={anchor}
                  x={plotLeft + (plotWidth * index) / 2}
                  y={HEIGHT - 5}
                  textAnchor={anchor}>
                  {axisLabels[index]}
                </SvgText>
              ))}
            </G>
            <Polygon
              points={formatPoints([...points, ...baseline])}
              fill={colors.primary}
              fillOpacity={0.13}
            />
            {comparisonSeries.length > 0 && (
              <Polyline
                points={formatPoints(listPoints(comparisonSeries))}
                fill="none"
                stroke={colors.textMuted}
                strokeWidth={1.25}
                strokeDasharray="3 4"
              />
            )}
            <Polyline
              points={formatPoints(points)}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Line
              x1={markerX}
              x2={markerX}
              y1={PLOT_TOP}
              y2={PLOT_BOTTOM}
              stroke={colors.primary}
              strokeOpacity={0.35}
            />
            <Circle
              cx={markerX}
              cy={getY(series[selectedIndex] ?? minimum)}
              r={MARKER_RADIUS}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
        </View>
      )}
    </View>
  );
};

export default LineChart;
