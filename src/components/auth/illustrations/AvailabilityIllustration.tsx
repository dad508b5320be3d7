import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../ui/Avatar';
import {RowGroup} from '../../ui/Card';
import {Chip} from '../../ui/Chip';
import {ListRow} from '../../ui/ListRow';

const ANSWERS = [
  {status: 'going', tone: 'success', icon: Check},
  {status: 'maybe', tone: 'warning', icon: CircleQuestionMark},
  {status: 'cant_go', tone: 'error', icon: X},
] as const;

export function AvailabilityIllustration() {
  const {t} = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon={CalendarDays}
        title={t('accounts.illustrations.eventTitle')}
        subtitle={t('accounts.illustrations.eventDetails')}
      />
      {ANSWERS.map(({status, ...chipProps}) => {
        const playerName = t(`accounts.illustrations.playerNames.${status}`);
        return (
          <ListRow
            key={status}
            title={playerName}
            leading={<Avatar name={playerName} size={32} />}
            trailing={
              <Chip
                label={t(`common.availabilityStatuses.${status}`)}
                {...chipProps}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
