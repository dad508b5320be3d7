import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GameReview} from '../../../components/tabs/watch/review/GameReview';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {useEvent} from '../../../hooks/schedule/useEvent';
import {useEventTimeFormatter} from '../../../hooks/schedule/useEventTimeFormatter';
import {useLayout} from '../../../hooks/useLayout';
import type {ScreenProps} from '../../../navigation/routeTypes';
import {breakpoints} from '../../../styles/tokens';

export function GameReviewScreen({route}: ScreenProps<'GameReview'>) {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const {formatDay} = useEventTimeFormatter();
  const {gutter} = useLayout();
  const {data: game} = useEvent(eventId);
  return (
    <Screen>
      <ScreenHeader
        title={game?.title ?? t('media.review.title')}
        subtitle={game && formatDay(game)}
      />
      <OfflineBanner message={t('media.review.offlineBanner')} />
      <View style={[styles.content, {paddingHorizontal: gutter}]}>
        <GameReview eventId={eventId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: breakpoints.splitWidth,
    alignSelf: 'center',
  },
});
