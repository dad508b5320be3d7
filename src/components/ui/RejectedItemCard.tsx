import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getPlayerName} from '../../../domain/roster/players';
import {useSession} from '../../hooks/contexts';
import {useCachedDocument} from '../../hooks/useQuery';
import {formatErrorDetails} from '../../i18n/errorText';
import {joinDetails} from '../../i18n/textFormat';
import {createTeamDocumentQuery} from '../../services/firebase/queryDescriptor';
import {getImageUri} from '../../services/media/MediaStore';
import {createTeamDetailsQuery} from '../../services/queries/teamQueries';
import type {QueueItem} from '../../stores/writeQueue';
import {spacing} from '../../styles/tokens';
import {Avatar} from './Avatar';
import {Button} from './Button';
import {Card} from './Card';
import {FieldError} from './Field';
import {Typography} from './Typography';

export type RejectedItem = QueueItem<'availability' | 'message' | 'photo'>;

/** The names on a card come from the cache, because the user may no longer be allowed to read the team. */
function usePlayerName({teamId, payload}: QueueItem<'availability' | 'photo'>) {
  const player = useCachedDocument(
    createTeamDocumentQuery(teamId, 'players', payload.playerId),
  );
  return player && getPlayerName(player);
}

function AnswerSummary({item}: {item: QueueItem<'availability'>}) {
  const {t} = useTranslation();
  const {eventId, status, note} = item.payload;
  const playerName = usePlayerName(item);
  const event = useCachedDocument(
    createTeamDocumentQuery(item.teamId, 'events', eventId),
  );
  return (
    <View style={styles.answer}>
      <Typography variant="bodyStrong">
        {joinDetails(playerName, t(`common.availabilityStatuses.${status}`))}
      </Typography>
      {event && (
        <Typography variant="secondary" color="textSecondary">
          {event.title}
        </Typography>
      )}
      {note ? <Typography selectable>{note}</Typography> : null}
    </View>
  );
}

function PhotoSummary({item}: {item: QueueItem<'photo'>}) {
  const playerName = usePlayerName(item) ?? '';
  return (
    <View style={styles.photo}>
      <Avatar
        name={playerName}
        size={64}
        imageUri={getImageUri(item.payload.imageBase64)}
      />
      <Typography variant="bodyStrong" style={styles.flexible}>
        {playerName}
      </Typography>
    </View>
  );
}

export function RejectedItemCard({item}: {item: RejectedItem}) {
  const {t} = useTranslation();
  const {writeQueue} = useSession();
  const team = useCachedDocument(createTeamDetailsQuery(item.teamId));
  return (
    <Card isPadded>
      <Typography variant="overline" color="textSecondary">
        {joinDetails(t(`common.rejectedWrites.kinds.${item.kind}`), team?.name)}
      </Typography>
      {item.kind === 'message' && (
        <Typography selectable>{item.payload.body}</Typography>
      )}
      {item.kind === 'availability' && <AnswerSummary item={item} />}
      {item.kind === 'photo' && <PhotoSummary item={item} />}
      {item.rejection && (
        <FieldError message={formatErrorDetails(t, item.rejection)} />
      )}
      <View style={styles.actions}>
        <Button
          label={t('common.discard')}
          variant="secondary"
          onPress={() => writeQueue.discardItem(item.id)}
          style={styles.flexible}
        />
        <Button
          label={t('common.retry')}
          variant="secondary"
          onPress={() => writeQueue.retryItem(item.id)}
          style={styles.flexible}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {gap: spacing.xs},
  photo: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  actions: {flexDirection: 'row', gap: spacing.sm},
  flexible: {flex: 1},
});
