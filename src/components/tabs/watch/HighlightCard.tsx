import AudioLines from 'lucide-react-native/icons/audio-lines';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Highlight} from '../../../../domain/media/models';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {formatDuration, joinDetails} from '../../../i18n/textFormat';
import {colors, radii, spacing} from '../../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {HighlightSummary} from './HighlightSummary';

interface HighlightCardProps {
  highlight: Highlight;
  isPlaying?: boolean;
  onPress(highlightId: string): void;
}

function HighlightCardContent({
  highlight,
  isPlaying,
  onPress,
}: HighlightCardProps) {
  const {data: game} = useEvent(highlight.eventId);
  const details = joinDetails(
    game?.title,
    formatDuration(highlight.durationSec),
  );
  const Icon = isPlaying ? AudioLines : CirclePlay;
  return (
    <Touchable
      aria-label={`${highlight.title}, ${details}`}
      aria-selected={isPlaying}
      onPress={() => onPress(highlight.id)}
      style={[styles.card, isPlaying && styles.playing]}>
      <HighlightSummary highlight={highlight} details={details} />
      <Icon size={28} strokeWidth={1.75} color={colors.textPrimary} />
    </Touchable>
  );
}

export const HighlightCard = memo(HighlightCardContent);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  playing: {backgroundColor: colors.surfaceSelected},
});
