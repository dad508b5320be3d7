import CirclePlay from 'lucide-react-native/icons/circle-play';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamColor} from '../../../../domain/teams/models';
import {colors, spacing} from '../../../styles/tokens';
import {Avatar} from '../../ui/Avatar';
import {Card} from '../../ui/Card';
import {Crest} from '../../ui/Crest';
import {Gradient} from '../../ui/Gradient';
import {ListRow} from '../../ui/ListRow';
import {LiveBadge} from '../../ui/LiveBadge';
import {Typography} from '../../ui/Typography';

function TeamColumn({name, color}: {name: string; color?: TeamColor}) {
  return (
    <View style={[styles.column, styles.teamColumn]}>
      <Crest name={name} color={color} size={48} />
      <Typography variant="secondaryStrong" align="center">
        {name}
      </Typography>
    </View>
  );
}

export function GameDayIllustration() {
  const {t} = useTranslation();
  return (
    <>
      <Card style={styles.scoreCard}>
        <Gradient color={colors.brand} />
        <TeamColumn name={t('accounts.illustrations.teamName')} color="blue" />
        <View style={styles.column}>
          <Typography variant="numeral" size={52} allowFontScaling={false}>
            2 – 1
          </Typography>
          <LiveBadge label={t('accounts.illustrations.period')} />
        </View>
        <TeamColumn name={t('accounts.illustrations.opponentName')} />
      </Card>
      <Card>
        <ListRow
          title={t('accounts.illustrations.highlight')}
          subtitle={t('accounts.illustrations.highlightDetails')}
          leading={
            <Avatar
              name={t('accounts.illustrations.playerNames.going')}
              size={40}
            />
          }
          trailing={<CirclePlay size={26} color={colors.textPrimary} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  scoreCard: {
    flexDirection: 'row',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  column: {alignItems: 'center', gap: spacing.sm},
  teamColumn: {flex: 1, paddingTop: spacing.sm},
});
