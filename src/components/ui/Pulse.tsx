import type {ViewProps} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.4}},
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A view whose opacity pulses, unless the system setting reduces motion. */
export function Pulse({style, ...viewProps}: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[style, !isMotionReduced && PULSE_ANIMATION]}
    />
  );
}
