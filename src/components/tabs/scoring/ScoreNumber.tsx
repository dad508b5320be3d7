import {useState} from 'react';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {Typography} from '../../ui/Typography';

const CHANGE_ANIMATION = {
  animationName: {
    from: {opacity: 0.5, transform: [{scale: 1.25}]},
    to: {opacity: 1, transform: [{scale: 1}]},
  },
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
} as const;

interface ScoreNumberProps {
  score: number;
  size: number;
}

/** One side's score, which animates when it changes. It is large already, so it ignores the font scale. */
export function ScoreNumber({score, size}: ScoreNumberProps) {
  const isMotionReduced = useReducedMotion();
  const [initialScore] = useState(score);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && score !== initialScore) {
    setHasChanged(true);
  }
  return (
    // The key restarts the animation for each new score.
    <Animated.View
      key={score}
      style={hasChanged && !isMotionReduced && CHANGE_ANIMATION}>
      <Typography variant="numeral" size={size} allowFontScaling={false}>
        {score}
      </Typography>
    </Animated.View>
  );
}
