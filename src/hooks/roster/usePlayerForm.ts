import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {listEditedFields} from '../../../domain/common/editedFields';
import type {Player} from '../../../domain/roster/models';
import {playerTextSchema} from '../../../domain/roster/playerDetails';
import {getPlayerName} from '../../../domain/roster/players';
import {createId} from '../../services/createId';
import {useSession, useTeam} from '../contexts';
import {showToast} from '../showToast';
import {useCloseScreen} from '../useCloseScreen';
import {useValidatedForm} from '../useValidatedForm';
import {usePlayerPhotoActions} from './usePlayerPhoto';

const playerFormSchema = playerTextSchema.extend({
  imageBase64: z.string().nullable(),
});

/** The form that edits `player`, or adds a player if it is `undefined`. */
export function usePlayerForm(player: Player | undefined) {
  const {t} = useTranslation();
  const closeScreen = useCloseScreen();
  const {callFunction} = useSession();
  const teamId = useTeam().team.id;
  const {enqueuePhoto} = usePlayerPhotoActions();
  const [playerId, setPlayerId] = useState(() => player?.id ?? createId());
  // `player` follows other people's edits, whereas the form keeps the values that it opened with.
  const [originalPlayer] = useState(player ?? null);
  const shouldAddAnotherRef = useRef(false);

  const {form, submitForm, ...formState} = useValidatedForm({
    schema: playerFormSchema,
    defaultValues: {
      firstName: player?.firstName ?? '',
      lastName: player?.lastName ?? '',
      number: player?.number?.toString() ?? '',
      position: player?.position ?? '',
      imageBase64: null,
    },
    async onSubmit({imageBase64, ...details}) {
      await callFunction('savePlayer', {
        teamId,
        playerId,
        isNew: !player,
        details,
        editedFields:
          originalPlayer && listEditedFields(details, originalPlayer),
      });
      if (imageBase64) {
        await enqueuePhoto(playerId, imageBase64);
      }
      if (!player) {
        showToast(t('roster.form.added', {name: getPlayerName(details)}));
      }
      if (shouldAddAnotherRef.current) {
        setPlayerId(createId());
        form.setFocus('firstName');
        form.reset();
      } else {
        closeScreen();
      }
    },
  });

  function savePlayer({shouldAddAnother = false} = {}) {
    shouldAddAnotherRef.current = shouldAddAnother;
    return submitForm();
  }

  return {...formState, form, savePlayer};
}
