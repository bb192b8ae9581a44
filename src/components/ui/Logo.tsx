import React, {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {LOGO_GRADIENT, WHITE} from '../../styles/theme';

/** One bar per weekday, in a 64-unit square. */
const BAR_HEIGHTS = [10, 20, 32, 16, 26, 14, 8];
const FIRST_WEEKEND_INDEX = 5;

interface LogoProps {
  size?: number;
}

const Logo: React.FC<LogoProps> = ({size = 68}) => {
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label="Weekvoice">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={LOGO_GRADIENT[0]} />
            <Stop offset="1" stopColor={LOGO_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={15} fill={`url(#${gradientId})`} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={index}
            x={11.1 + index * 6.3}
            y={32 - height / 2}
            width={4}
            height={height}
            rx={2}
            fill={WHITE}
            opacity={index < FIRST_WEEKEND_INDEX ? 1 : 0.6}
          />
        ))}
      </Svg>
    </View>
  );
};

export default Logo;
