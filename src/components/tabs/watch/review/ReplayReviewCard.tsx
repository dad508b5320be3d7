import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Replay} from '../../../../../domain/media/models';
import {useEvent} from '../../../../hooks/schedule/useEvent';
import {useLayout} from '../../../../hooks/useLayout';
import {useExpiryText} from '../../../../hooks/watch/useExpiryText';
import {usePlayMediaItems} from '../../../../hooks/watch/usePlayMediaItems';
import {joinDetails} from '../../../../i18n/textFormat';
import {colors, radii, spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Touchable} from '../../../ui/Touchable';
import {Typography} from '../../../ui/Typography';
import {ReplayThumbnail} from '../ReplayThumbnail';
import {MediaItemMenu} from './MediaItemMenu';
import {PublicationChip} from './PublicationChip';

export function ReplayReviewCard({replay}: {replay: Replay}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const playMediaItems = usePlayMediaItems();
  const {isCompact} = useLayout();
  const {data: game} = useEvent(replay.eventId);
  const expiryText = useExpiryText(replay);
  const replayId = replay.id;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('media.review.preview', {title: replay.title})}
        onPress={() => playMediaItems(replayId)}
        style={[styles.thumbnail, isCompact && styles.fullWidth]}>
        <ReplayThumbnail replay={replay} game={game} />
      </Touchable>
      <View style={styles.details}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <Typography variant="heading" numberOfLines={2}>
              {replay.title}
            </Typography>
            <View style={styles.row}>
              <PublicationChip isPublished={replay.published} />
              <Typography variant="secondary" color="textSecondary">
                {joinDetails(
                  t('media.kinds.replay'),
                  t(`common.platforms.${replay.platform}`),
                  expiryText,
                )}
              </Typography>
            </View>
          </View>
          <MediaItemMenu
            item={replay}
            replay={replay}
            editActions={[
              replay.platform === 'facebook_page' && {
                title: t('media.facebookLink.title'),
                icon: Link,
                onPress: () =>
                  navigation.navigate('FacebookLink', {
                    replayId,
                    eventId: replay.eventId,
                    currentLink: replay.playbackId,
                  }),
              },
            ]}
          />
        </View>
        <View style={styles.row}>
          <Button
            label={t('media.replayEditor.title')}
            icon={Pencil}
            variant="secondary"
            onPress={() => navigation.navigate('ReplayEditor', {replayId})}
            style={isCompact && styles.stretchedButton}
          />
          <Button
            label={t('media.highlightEditor.newTitle')}
            icon={Scissors}
            variant="secondary"
            onPress={() => navigation.navigate('HighlightEditor', {replayId})}
            style={isCompact && styles.stretchedButton}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  thumbnail: {
    width: 232,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  fullWidth: {width: '100%'},
  details: {flexGrow: 1, flexBasis: 260, gap: spacing.md},
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
  },
  text: {flex: 1, gap: 6},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stretchedButton: {flexGrow: 1},
});
