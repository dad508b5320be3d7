import {useNavigation} from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Broadcast} from '../../../../domain/broadcasts/models';
import {MINUTE_MS} from '../../../../domain/common/time';
import {
  findPlaybackProblem,
  getLiveVideo,
  getPlatformUrl,
} from '../../../../domain/media/playback';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useServices, useTeam} from '../../../hooks/contexts';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {useIsScoreVisible} from '../../../hooks/scoring/useIsScoreVisible';
import {useAction} from '../../../hooks/useAction';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {joinDetails} from '../../../i18n/textFormat';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Gradient} from '../../ui/Gradient';
import {LiveBadge} from '../../ui/LiveBadge';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {ScoreOverlay} from '../streaming/ScoreOverlay';
import {VenueIllustration} from './VenueIllustration';
import {VIDEO_ASPECT_RATIO} from './videoSize';

const MAX_THUMBNAIL_WIDTH = 384;

function VisibleScoreOverlay({
  event,
  width,
}: {
  event: TeamEvent;
  width: number;
}) {
  return useIsScoreVisible(event) ? (
    <ScoreOverlay event={event} width={width} />
  ) : null;
}

export function LiveCard({broadcast}: {broadcast: Broadcast}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {externalApps} = useServices();
  const {team} = useTeam();
  const teamColor = useTeamColor();
  const {isCompact, width, gutter} = useLayout();
  const {data: game} = useEvent(broadcast.eventId);
  const now = useCurrentTime();
  const [openUrl] = useAction((url: string) => externalApps.openUrl(url));

  const {title} = broadcast;
  const video = getLiveVideo(broadcast);
  const externalUrl =
    findPlaybackProblem(video, null, now) && getPlatformUrl(video);
  const elapsedMinutes = Math.floor(
    (now - (broadcast.startedAt ?? now)) / MINUTE_MS,
  );
  const thumbnailWidth = isCompact
    ? width - 2 * gutter
    : Math.min(MAX_THUMBNAIL_WIDTH, width * 0.42);
  const openPlayer = () =>
    navigation.navigate('VideoPlayer', {broadcastId: broadcast.id});
  const buttonStyle = [styles.button, isCompact && styles.fullWidth];
  return (
    <Card style={!isCompact && styles.row}>
      <Touchable
        aria-label={t('media.live.watchTitle', {title})}
        onPress={openPlayer}
        style={{
          width: thumbnailWidth,
          minHeight: thumbnailWidth / VIDEO_ASPECT_RATIO,
        }}>
        <VenueIllustration sport={team.sport} />
        {game && <VisibleScoreOverlay event={game} width={thumbnailWidth} />}
      </Touchable>
      <View
        style={[
          styles.details,
          isCompact ? styles.stackedDetails : styles.sideDetails,
        ]}>
        <Gradient color={teamColor} startOpacity={0.3} />
        <LiveBadge label={t('media.live.badge')} />
        <Typography variant={isCompact ? 'title' : 'display'} numberOfLines={2}>
          {title}
        </Typography>
        <Typography color="textOnGradient" numberOfLines={2}>
          {joinDetails(
            elapsedMinutes < 1
              ? t('media.live.justStarted')
              : t('media.live.started', {count: elapsedMinutes}),
            game?.location,
          )}
        </Typography>
        {externalUrl ? (
          <Button
            label={t('media.live.watchOnPlatform', {
              platform: t(`common.platforms.${video.platform}`),
            })}
            icon={ExternalLink}
            onPress={() => openUrl(externalUrl)}
            style={buttonStyle}
          />
        ) : (
          <Button
            label={t('media.live.watch')}
            icon={Play}
            onPress={openPlayer}
            style={buttonStyle}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  details: {alignItems: 'flex-start', justifyContent: 'center', gap: 6},
  stackedDetails: {padding: spacing.lg},
  sideDetails: {flex: 1, padding: spacing.xxl},
  button: {marginTop: 6},
  fullWidth: {alignSelf: 'stretch'},
});
