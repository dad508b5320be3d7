import Star from 'lucide-react-native/icons/star';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Highlight} from '../../../../domain/media/models';
import {getPlayerName} from '../../../../domain/roster/players';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {getInitials} from '../../../i18n/textFormat';
import {applyOpacity, colors, radii, spacing} from '../../../styles/tokens';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';

/** At a font scale of 100%. */
const MIN_TEXT_WIDTH = 130;

interface HighlightSummaryProps {
  highlight: Highlight;
  details: string;
  /** Chips, which wrap under the text at a large font scale. */
  children?: ReactNode;
}

/** The jersey tile and the text of a highlight, as children of a row. */
export function HighlightSummary({
  highlight,
  details,
  children,
}: HighlightSummaryProps) {
  const {fontScale} = useLayout();
  const teamColor = useTeamColor();
  const player = usePlayers().playerById.get(highlight.playerIds[0] ?? '');
  return (
    <>
      <View
        style={[styles.tile, {backgroundColor: applyOpacity(teamColor, 0.35)}]}>
        <Gradient color={teamColor} startOpacity={1} />
        {player ? (
          <Typography variant="numeral" size={32} allowFontScaling={false}>
            {player.number ?? getInitials(getPlayerName(player))}
          </Typography>
        ) : (
          <View>
            <Star size={24} color={colors.textPrimary} />
          </View>
        )}
      </View>
      <View style={styles.content}>
        <View style={[styles.text, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {highlight.title}
          </Typography>
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}>
            {details}
          </Typography>
        </View>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flexGrow: 1, gap: 2},
});
