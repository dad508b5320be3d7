import {StyleSheet, View} from 'react-native';
import type {EpochMs} from '../../../../domain/common/time';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {joinDetails} from '../../../i18n/textFormat';
import {spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Typography} from '../../ui/Typography';

interface AuthorLineProps {
  authorId: string;
  instant: EpochMs;
}

/** Who wrote a text and when, for a text that is shown outside the thread. */
export function AuthorLine({authorId, instant}: AuthorLineProps) {
  const {formatDate} = useDateFormatter();
  const {displayName, roleLabel} = useAuthors()(authorId);
  return (
    <View style={styles.line}>
      <Avatar name={displayName} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {displayName}
        </Typography>
        <Typography variant="secondary" color="textOnGradient">
          {joinDetails(roleLabel, formatDate(instant, 'dateAndTime'))}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
