import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MediaItem} from '../../../../../domain/media/models';
import {useLayout} from '../../../../hooks/useLayout';
import {useTeamColor} from '../../../../hooks/useTeamColor';
import {usePublishingActions} from '../../../../hooks/watch/usePublishingActions';
import {spacing} from '../../../../styles/tokens';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Gradient} from '../../../ui/Gradient';
import {Typography} from '../../../ui/Typography';

export function PublishAllCard({drafts}: {drafts: MediaItem[]}) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {isCompact} = useLayout();
  const {publishItems, isSaving} = usePublishingActions();
  return (
    <Card isPadded style={!isCompact && styles.row}>
      <Gradient color={teamColor} direction="horizontal" startOpacity={0.35} />
      <View style={[styles.text, !isCompact && styles.fill]}>
        <Typography variant="heading">
          {t('media.review.draftsReady', {count: drafts.length})}
        </Typography>
        <Typography variant="secondary" color="textOnGradient">
          {t('media.review.publishAllHint')}
        </Typography>
      </View>
      <Button
        label={t('media.review.publishAll')}
        isLoading={isSaving}
        onPress={() => publishItems(drafts)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {gap: spacing.xs},
  fill: {flex: 1},
});
