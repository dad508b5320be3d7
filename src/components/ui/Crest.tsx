import {StyleSheet, View} from 'react-native';
import type {TeamColor} from '../../../domain/teams/models';
import {getInitials} from '../../i18n/textFormat';
import {colors, teamColors} from '../../styles/tokens';
import {Typography} from './Typography';

interface CrestProps {
  name: string;
  /** An opponent has no colour. */
  color?: TeamColor | null;
  size?: number;
}

export function Crest({name, color, size = 40}: CrestProps) {
  const backgroundColor = color ? teamColors[color] : colors.opponent;
  return (
    <View
      aria-hidden
      style={[
        styles.crest,
        {width: size, height: size, borderRadius: size * 0.26, backgroundColor},
      ]}>
      <Typography variant="numeral" size={size * 0.46} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
