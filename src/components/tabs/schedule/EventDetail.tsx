import CalendarX from 'lucide-react-native/icons/calendar-x';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {Banner} from '../../ui/Banner';
import {AvailabilityList} from '../availability/AvailabilityList';
import type {EditNote} from '../availability/PlayerAnswerRow';
import {GameReport} from '../scoring/GameReport';
import {GameSummaryCard} from '../scoring/GameSummaryCard';
import {EventHeroCard} from './EventHeroCard';
import {EventInfoCards} from './EventInfoCards';

export interface EventDetailProps {
  event: TeamEvent;
  onEditNote: EditNote;
}

function EventDetailView({event, onEditNote}: EventDetailProps) {
  const {t} = useTranslation();
  const isGame = event.type === 'game';
  return (
    <AvailabilityList
      event={event}
      onEditNote={onEditNote}
      header={
        <>
          {event.status === 'cancelled' && (
            <Banner
              message={t('schedule.detail.cancelledBanner')}
              tone="error"
              icon={CalendarX}
            />
          )}
          {isGame ? (
            <GameSummaryCard event={event} />
          ) : (
            <EventHeroCard event={event} />
          )}
          <EventInfoCards event={event} />
          {isGame && <GameReport event={event} />}
        </>
      }
    />
  );
}

export const EventDetail = memo(EventDetailView);
