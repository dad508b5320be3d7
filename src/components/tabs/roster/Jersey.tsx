import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

const SHIRT_PATH =
  'M37 7Q50 14 63 7L80 13Q84 14.5 86 18.5L98 41L83 49L76 38V90Q76 93 73 93H27Q24 93 24 90V38L17 49L2 41L14 18.5Q16 14.5 20 13Z';
const TRIM_PATH = 'M36 9Q50 17 64 9M95.5 38.5L81.5 46M4.5 38.5L18.5 46';

/** The back of a shirt in the team's colour, which stands in for a photo. */
export function Jersey({text, size}: {text: string; size: number}) {
  const teamColor = useTeamColor();
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={SHIRT_PATH}
          fill={teamColor}
          stroke={colors.outline}
          strokeWidth={0.8}
          strokeLinejoin="round"
        />
        <Path
          d={TRIM_PATH}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.print]}>
        <Typography
          variant="numeral"
          size={size * 0.4}
          numberOfLines={1}
          allowFontScaling={false}>
          {text}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: {alignItems: 'center', justifyContent: 'center'},
});
