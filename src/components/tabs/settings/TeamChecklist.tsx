import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTeam} from '../../../hooks/contexts';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useQuery} from '../../../hooks/useQuery';
import {
  createFirstEventQuery,
  createFirstMembersQuery,
} from '../../../services/queries/teamQueries';
import {spacing} from '../../../styles/tokens';
import {ProgressSegments} from '../../setup/ProgressSegments';
import {ListRow} from '../../ui/ListRow';
import {PromptCard} from './PromptCard';
import {StepMarker} from './StepMarker';

/** Shown until the team has a player, an event and a second member. */
export function TeamChecklist({onDismiss}: {onDismiss(): void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const teamId = useTeam().team.id;
  const roster = usePlayers();
  const events = useQuery(createFirstEventQuery(teamId));
  const members = useQuery(createFirstMembersQuery(teamId));

  const steps = [
    {
      key: 'players',
      isDone: roster.players.length > 0,
      openScreen: () => navigation.navigate('TeamTabs', {screen: 'Roster'}),
    },
    {
      key: 'schedule',
      isDone: events.documents.length > 0,
      openScreen: () => navigation.navigate('EventForm'),
    },
    {
      key: 'families',
      isDone: members.documents.length > 1,
      openScreen: () =>
        navigation.navigate('SettingsSection', {section: 'invite'}),
    },
  ] as const;
  const doneCount = steps.filter(step => step.isDone).length;
  const isUnknown = [roster, events, members].some(
    query => query.isLoading || query.error,
  );
  if (isUnknown || doneCount === steps.length) {
    return null;
  }

  const progressText = t('teams.checklist.progress', {
    doneCount,
    stepCount: steps.length,
  });
  return (
    <PromptCard
      title={t('teams.checklist.title')}
      message={progressText}
      dismissLabel={t('teams.checklist.dismiss')}
      onDismiss={onDismiss}>
      <View style={styles.progress}>
        <ProgressSegments
          label={progressText}
          filledCount={doneCount}
          segmentCount={steps.length}
          color="success"
        />
      </View>
      {steps.map(({key, isDone, openScreen}, index) => {
        const title = t(`teams.checklist.steps.${key}.title`);
        return (
          <ListRow
            key={key}
            leading={<StepMarker stepNumber={index + 1} isDone={isDone} />}
            title={title}
            subtitle={
              isDone ? null : t(`teams.checklist.steps.${key}.subtitle`)
            }
            accessibilityLabel={
              isDone ? t('teams.checklist.doneLabel', {title}) : title
            }
            hasChevron
            onPress={openScreen}
          />
        );
      })}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
