import {StyleSheet, View} from 'react-native';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors, radii, spacing} from '../../../styles/tokens';

/** The bar between a row's date and its text. A highlighted one has the team's colour. */
export function EventAccent({isHighlighted}: {isHighlighted: boolean}) {
  const teamColor = useTeamColor();
  return (
    <View
      style={[styles.accent, isHighlighted && {backgroundColor: teamColor}]}
    />
  );
}

const styles = StyleSheet.create({
  accent: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.inactive,
  },
});
