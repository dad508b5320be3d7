import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {colors, teamColors} from '../../styles/tokens';

const LAMP_CENTERS = [-8, 8].flatMap(cy => [-17, 0, 17].map(cx => ({cx, cy})));

const FLOODLIGHT_TRANSFORMS = [
  'translate(190 265)',
  'translate(610 265) scale(-1 1)',
];

/** A floodlit field at night. It fills its parent and is cropped around its centre. */
export function FieldBackdrop() {
  const idPrefix = useId();
  const getId = (gradientName: string) => idPrefix + gradientName;
  const getFill = (gradientName: string) => `url(#${getId(gradientName)})`;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 800 800"
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={getId('sky')} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0.1} />
          </LinearGradient>
          <LinearGradient id={getId('grass')} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={teamColors.green} stopOpacity={0.6} />
            <Stop offset="1" stopColor={teamColors.green} stopOpacity={0.12} />
          </LinearGradient>
          <LinearGradient id={getId('beam')} x1="0" y1="0" x2="0.3" y2="1">
            <Stop offset="0" stopColor={colors.textPrimary} stopOpacity={0.2} />
            <Stop
              offset="0.85"
              stopColor={colors.textPrimary}
              stopOpacity={0}
            />
          </LinearGradient>
          <RadialGradient id={getId('glow')}>
            <Stop
              offset="0"
              stopColor={colors.textPrimary}
              stopOpacity={0.45}
            />
            <Stop offset="0.4" stopColor={colors.textLink} stopOpacity={0.14} />
            <Stop offset="1" stopColor={colors.textLink} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={800} height={480} fill={getFill('sky')} />
        <Rect y={480} width={800} height={320} fill={getFill('grass')} />
        <G
          fill="none"
          stroke={colors.textPrimary}
          strokeOpacity={0.22}
          strokeWidth={2}>
          <Path d="M-120 800 L130 505 H670 L920 800 M400 505 V800" />
          <Ellipse cx={400} cy={640} rx={170} ry={52} />
        </G>
        {FLOODLIGHT_TRANSFORMS.map(transform => (
          <G key={transform} transform={transform}>
            <Rect x={-2} y={18} width={4} height={197} fill={colors.outline} />
            <Path d="M-24 4 L24 -12 L520 420 H-30 Z" fill={getFill('beam')} />
            <Circle r={120} fill={getFill('glow')} />
            {LAMP_CENTERS.map(({cx, cy}) => (
              <Circle
                key={`${cx},${cy}`}
                cx={cx}
                cy={cy}
                r={6}
                fill={colors.textPrimary}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
