import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatEventHeading} from '../../../i18n/scheduleText';
import {sizes, spacing} from '../../../styles/tokens';
import {IconButton} from '../../ui/Button';
import {FontScaleLimit} from '../../ui/FontScaleLimit';
import {Typography} from '../../ui/Typography';
import {EventActions} from './EventActions';
import {EventDetail, type EventDetailProps} from './EventDetail';

interface EventDetailPaneProps extends EventDetailProps {
  isListCovered: boolean;
  onShowList(): void;
}

/** Event detail beside the list, under a bar with its title and actions. */
export function EventDetailPane({
  event,
  isListCovered,
  onShowList,
  onEditNote,
}: EventDetailPaneProps) {
  const {t} = useTranslation();
  const {title, subtitle} = formatEventHeading(t, event);
  return (
    <>
      <View style={styles.bar}>
        {isListCovered && (
          <IconButton
            label={t('common.back')}
            icon={ChevronLeft}
            onPress={onShowList}
          />
        )}
        <FontScaleLimit>
          <View style={styles.heading}>
            <Typography
              role="heading"
              variant="title"
              numberOfLines={1}
              style={styles.text}>
              {title}
            </Typography>
            <Typography
              variant="secondary"
              color="textSecondary"
              style={styles.text}>
              {subtitle}
            </Typography>
          </View>
          <EventActions event={event} variant="link" />
        </FontScaleLimit>
      </View>
      <EventDetail event={event} onEditNote={onEditNote} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  text: {flexShrink: 1},
});
