import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTeam} from '../../../hooks/contexts';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {Card} from '../../ui/Card';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Gradient} from '../../ui/Gradient';
import {Typography} from '../../ui/Typography';
import {StatisticList} from './StatisticList';

const RECORD_FIELDS = ['wins', 'losses', 'draws'] as const;

/** The team's wins, losses and draws. */
export function SeasonRecordCard() {
  const {t} = useTranslation();
  const {features, record, seasonLabel} = useTeam().team;
  const teamColor = useTeamColor();
  if (
    !features.scorekeeping ||
    RECORD_FIELDS.every(field => record[field] === 0)
  ) {
    return null;
  }
  return (
    <Card isPadded style={styles.card}>
      <Gradient color={teamColor} direction="horizontal" startOpacity={0.35} />
      <View style={styles.text}>
        <Typography role="heading" variant="heading">
          {t('scoring.season.record')}
        </Typography>
        <Typography
          variant="secondary"
          color="textOnGradient"
          numberOfLines={2}>
          {seasonLabel}
        </Typography>
      </View>
      <FontScaleLimit>
        <StatisticList
          statistics={RECORD_FIELDS.map(field => ({
            label: t(`scoring.season.${field}`),
            value: record[field],
          }))}
        />
      </FontScaleLimit>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
