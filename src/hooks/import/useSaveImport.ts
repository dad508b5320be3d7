import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../domain/import/models';
import {listRecords} from '../../../domain/import/previewRows';
import {useServices, useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useAction} from '../useAction';
import {useCloseScreen} from '../useCloseScreen';

export function useSaveImport(preview: ImportPreview) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {haptics} = useServices();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  return useAction(async () => {
    const {addedCount, updatedCount} =
      preview.importType === 'schedule'
        ? await callFunction('importSchedule', {
            teamId,
            events: listRecords(preview.rows),
          })
        : await callFunction('importRoster', {
            teamId,
            players: listRecords(preview.rows),
          });
    haptics.playEffect('success');
    showToast(
      t(`fileImport.${preview.importType}.saved`, {
        count: addedCount + updatedCount,
      }),
    );
    closeScreen();
  });
}
