import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

const END_POINTS = {
  diagonal: {x2: '0.55', y2: '0.95'},
  vertical: {x2: '0', y2: '1'},
  horizontal: {x2: '1', y2: '0'},
} as const;

interface GradientProps {
  color: string;
  direction?: keyof typeof END_POINTS;
  startOpacity?: number;
}

/** Fills its parent with `color`, fading from the top or left to transparent. */
export function Gradient({
  color,
  direction = 'diagonal',
  startOpacity = 0.45,
}: GradientProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            {...END_POINTS[direction]}>
            <Stop offset="0" stopColor={color} stopOpacity={startOpacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {pointerEvents: 'none'},
});
