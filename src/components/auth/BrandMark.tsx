import {View} from 'react-native';
import Svg, {Circle, Rect} from 'react-native-svg';
import {colors} from '../../styles/tokens';

const LAMP_CENTERS = [26, 38].flatMap(cy => [18, 32, 46].map(cx => ({cx, cy})));

/** The app's icon: the six lamps of a floodlight. */
export function BrandMark({size = 64}: {size?: number}) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={17} fill={colors.textPrimary} />
        {LAMP_CENTERS.map(({cx, cy}) => (
          <Circle
            key={`${cx},${cy}`}
            cx={cx}
            cy={cy}
            r={5}
            fill={colors.background}
          />
        ))}
      </Svg>
    </View>
  );
}
