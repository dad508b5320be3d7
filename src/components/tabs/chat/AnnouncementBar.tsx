import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pin from 'lucide-react-native/icons/pin';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Announcement} from '../../../../domain/chat/models';
import {useAuthors} from '../../../hooks/chat/useAuthors';
import {useLayout} from '../../../hooks/useLayout';
import {useTeamColor} from '../../../hooks/useTeamColor';
import {colors, spacing} from '../../../styles/tokens';
import {Card} from '../../ui/Card';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Gradient} from '../../ui/Gradient';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';
import {Typography} from '../../ui/Typography';
import {AnnouncementDetails} from './AnnouncementDetails';

/** The start of the pinned announcement, above the thread. A press shows all of it. */
export function AnnouncementBar({announcement}: {announcement: Announcement}) {
  const {t} = useTranslation();
  const teamColor = useTeamColor();
  const {isShort} = useLayout();
  const {displayName} = useAuthors()(announcement.authorId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Card style={styles.card}>
      <Gradient color={teamColor} direction="horizontal" />
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.bar}>
        <Pin size={18} color={colors.textPrimary} />
        <FontScaleLimit>
          <View style={styles.text}>
            <Typography
              variant="overline"
              color="textOnGradient"
              numberOfLines={1}>
              {t('chat.announcement.pinnedBy', {name: displayName})}
            </Typography>
            <Typography size={14} numberOfLines={isShort ? 1 : 2}>
              {announcement.body}
            </Typography>
          </View>
        </FontScaleLimit>
        <ChevronRight size={18} color={colors.textSecondary} />
      </Touchable>
      <Sheet
        title={t('chat.announcement.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <AnnouncementDetails announcement={announcement} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: spacing.sm},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: 2},
});
