import Calendar from 'lucide-react-native/icons/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import {useTranslation} from 'react-i18next';
import {
  SERIES_SCOPES,
  type SeriesScope,
} from '../../../../domain/schedule/models';
import {ActionSheet} from '../../ui/ActionSheet';

const SCOPE_ICONS = {single: Calendar, following: CalendarRange};

interface SeriesScopeSheetProps {
  title: string;
  onChoose(scope: SeriesScope): void;
  onClose(): void;
}

export function SeriesScopeSheet({
  title,
  onChoose,
  onClose,
}: SeriesScopeSheetProps) {
  const {t} = useTranslation();
  return (
    <ActionSheet
      title={title}
      subtitle={t('schedule.scope.explanation')}
      isVisible
      onClose={onClose}
      actions={SERIES_SCOPES.map(scope => ({
        title: t(`schedule.scope.${scope}`),
        icon: SCOPE_ICONS[scope],
        onPress: () => onChoose(scope),
      }))}
    />
  );
}
