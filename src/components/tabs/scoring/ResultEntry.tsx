import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TeamEvent} from '../../../../domain/schedule/models';
import {gameResultFormSchema} from '../../../../domain/scoring/contract';
import {getTeamSide} from '../../../../domain/scoring/sides';
import {isScoredBySets} from '../../../../domain/scoring/sports';
import {useSession, useTeam} from '../../../hooks/contexts';
import {useMatchup} from '../../../hooks/scoring/useMatchup';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {spacing} from '../../../styles/tokens';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ListRow} from '../../ui/ListRow';
import {Sheet} from '../../ui/Sheet';
import {FormTextField} from '../../ui/TextField';

function ResultForm({event, onSaved}: {event: TeamEvent; onSaved(): void}) {
  const {t} = useTranslation();
  const {callFunction} = useSession();
  const {team} = useTeam();
  const matchup = useMatchup(event);
  const isHomeTeam = getTeamSide(event) === 'home';
  const homeFieldName = isHomeTeam ? 'teamScore' : 'opponentScore';
  const awayFieldName = isHomeTeam ? 'opponentScore' : 'teamScore';
  const {form, control, submitForm, isSubmitting, submitError} =
    useValidatedForm({
      schema: gameResultFormSchema,
      defaultValues: {
        teamScore: String(event.result?.teamScore ?? ''),
        opponentScore: String(event.result?.opponentScore ?? ''),
      },
      async onSubmit(result) {
        await callFunction('enterGameResult', {
          teamId: team.id,
          eventId: event.id,
          ...result,
        });
        onSaved();
      },
    });
  return (
    <>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name={homeFieldName}
          label={matchup.home.name}
          keyboardType="number-pad"
          returnKeyType="next"
          submitBehavior="submit"
          selectTextOnFocus
          onSubmitEditing={() => form.setFocus(awayFieldName)}
          style={styles.field}
        />
        <FormTextField
          control={control}
          name={awayFieldName}
          label={matchup.away.name}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={submitForm}
          style={styles.field}
        />
      </View>
      {submitError ? <Banner message={submitError} tone="error" /> : null}
      <Button
        label={t('scoring.result.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

/** Lets a coach or manager enter or correct the result of a game that nobody scored. */
export function ResultEntry({event}: {event: TeamEvent}) {
  const {t} = useTranslation();
  const {team} = useTeam();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <Card>
      <ListRow
        title={t(event.result ? 'scoring.result.edit' : 'scoring.result.enter')}
        subtitle={event.result ? null : t('scoring.result.enterHint')}
        icon={Pencil}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t(
          isScoredBySets(team.sport)
            ? 'scoring.result.titleForSets'
            : 'scoring.result.title',
        )}
        subtitle={event.title}
        isVisible={isSheetVisible}
        onClose={closeSheet}>
        <ResultForm event={event} onSaved={closeSheet} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: {flexDirection: 'row', gap: spacing.md},
  field: {flex: 1},
});
