import {useNavigation} from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {useStartOfToday} from '../../../hooks/useCurrentTime';
import {usePermission} from '../../../hooks/usePermission';
import {useGameVideo} from '../../../hooks/watch/useGameVideo';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';

/** Watch, Keep score and Go live, as far as the user's permissions and the game's status allow. */
export function GameButtons({
  event: {id: eventId, status, end},
}: {
  event: TeamEvent;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const videoParameters = useGameVideo(eventId);
  const isUnfinished = status === 'scheduled' || status === 'live';
  const canKeepScore = usePermission('keepScore') && isUnfinished;
  const startOfToday = useStartOfToday();
  const isUpcoming = status === 'scheduled' && end > startOfToday;
  const canGoLive =
    usePermission('broadcast') && (status === 'live' || isUpcoming);
  if (!videoParameters && !canKeepScore && !canGoLive) {
    return null;
  }
  return (
    <View style={styles.buttons}>
      {videoParameters && (
        <Button
          label={t('scoring.summary.watch')}
          icon={Play}
          onPress={() => navigation.navigate('VideoPlayer', videoParameters)}
          style={styles.button}
        />
      )}
      {canKeepScore && (
        <Button
          label={t('scoring.summary.keepScore')}
          icon={ClipboardList}
          variant="translucent"
          onPress={() => navigation.navigate('Scoreboard', {eventId})}
          style={styles.button}
        />
      )}
      {canGoLive && (
        <Button
          label={t('scoring.summary.goLive')}
          icon={Radio}
          variant="translucent"
          onPress={() => navigation.navigate('GoLive', {eventId})}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, flexBasis: 148},
});
