import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ReplyStatus} from '../../../../domain/availability/models';
import {formatReplyStatus} from '../../../i18n/scheduleText';
import {colors, spacing} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';
import {getReplyColor, REPLY_APPEARANCE} from './replyAppearance';

export function ReplyGroupLabel({status}: {status: ReplyStatus}) {
  const {t} = useTranslation();
  const {icon: Icon} = REPLY_APPEARANCE[status];
  const color = getReplyColor(status);
  return (
    <View style={styles.label}>
      <Icon size={14} color={colors[color]} />
      <Typography role="heading" variant="overline" color={color}>
        {formatReplyStatus(t, status)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.dialogBackground,
  },
});
