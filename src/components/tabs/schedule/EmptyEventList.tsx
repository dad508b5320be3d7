import {useLayout} from '../../../hooks/useLayout';
import type {EventListName} from '../../../services/queries/scheduleQueries';
import {ScrollContent} from '../../ui/ScrollContent';
import {PlayerLinkCards} from '../roster/PlayerLinkCards';
import {TeamSetupCards} from '../settings/TeamSetupCards';
import {EmptySchedule} from './EmptySchedule';

/** The list pane without events. Where there is a detail pane, that pane shows the empty state. */
export function EmptyEventList({listName}: {listName: EventListName}) {
  const {isSplit} = useLayout();
  return (
    <ScrollContent hasGutter={false}>
      {listName === 'upcoming' && (
        <>
          <TeamSetupCards />
          <PlayerLinkCards />
        </>
      )}
      {!isSplit && <EmptySchedule listName={listName} />}
    </ScrollContent>
  );
}
