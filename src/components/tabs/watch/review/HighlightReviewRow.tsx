import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Highlight, Replay} from '../../../../../domain/media/models';
import {getEndSec} from '../../../../../domain/media/timeRange';
import {formatDuration} from '../../../../i18n/textFormat';
import {spacing} from '../../../../styles/tokens';
import {Chip} from '../../../ui/Chip';
import {Touchable} from '../../../ui/Touchable';
import {HighlightSummary} from '../HighlightSummary';
import {MediaItemMenu} from './MediaItemMenu';
import {PublicationChip} from './PublicationChip';

interface HighlightReviewRowProps {
  highlight: Highlight;
  replay: Replay;
  hasDeclinedPlayer: boolean;
}

function HighlightReviewRowContent({
  highlight,
  replay,
  hasDeclinedPlayer,
}: HighlightReviewRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rangeText = `${formatDuration(highlight.startSec)} – ${formatDuration(getEndSec(highlight))}`;
  const openEditor = () =>
    navigation.navigate('HighlightEditor', {
      replayId: replay.id,
      highlightId: highlight.id,
    });
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={t('media.review.previewAndEdit')}
        onPress={openEditor}
        style={[styles.row, styles.summary]}>
        <HighlightSummary highlight={highlight} details={rangeText}>
          <PublicationChip isPublished={highlight.published} />
          {hasDeclinedPlayer && (
            <Chip label={t('media.review.dontFilm')} tone="error" />
          )}
        </HighlightSummary>
      </Touchable>
      <MediaItemMenu
        // The list recycles rows, and an open menu must not pass to another highlight.
        key={highlight.id}
        item={highlight}
        replay={replay}
        editActions={[
          {
            title: t('media.review.previewAndEdit'),
            icon: Pencil,
            onPress: openEditor,
          },
        ]}
      />
    </View>
  );
}

export const HighlightReviewRow = memo(HighlightReviewRowContent);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, gap: spacing.md, padding: spacing.md, paddingRight: 0},
});
