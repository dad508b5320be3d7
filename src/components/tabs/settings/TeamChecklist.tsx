import {useNavigation} from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SETUP_STEPS,
  type SetupStep,
} from '../../../hooks/teams/useTeamSetupProgress';
import {spacing} from '../../../styles/tokens';
import {ProgressSegments} from '../../setup/ProgressSegments';
import {ActionSheet} from '../../ui/ActionSheet';
import {ListRow} from '../../ui/ListRow';
import {PromptCard} from './PromptCard';
import {StepMarker} from './StepMarker';

interface TeamChecklistProps {
  isDoneByStep: Record<SetupStep, boolean>;
  onDismiss(): void;
}

export function TeamChecklist({isDoneByStep, onDismiss}: TeamChecklistProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isScheduleMenuVisible, setIsScheduleMenuVisible] = useState(false);
  const doneCount = SETUP_STEPS.filter(step => isDoneByStep[step]).length;
  const progressText = t('teams.checklist.progress', {
    doneCount,
    stepCount: SETUP_STEPS.length,
  });
  const actionByStep = {
    players: () => navigation.navigate('TeamTabs', {screen: 'Roster'}),
    schedule: () => setIsScheduleMenuVisible(true),
    families: () => navigation.navigate('SettingsSection', {section: 'invite'}),
  };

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
          segmentCount={SETUP_STEPS.length}
          color="success"
        />
      </View>
      {SETUP_STEPS.map((step, index) => {
        const title = t(`teams.checklist.steps.${step}.title`);
        const isDone = isDoneByStep[step];
        return (
          <ListRow
            key={step}
            leading={<StepMarker stepNumber={index + 1} isDone={isDone} />}
            title={title}
            subtitle={
              isDone ? null : t(`teams.checklist.steps.${step}.subtitle`)
            }
            accessibilityLabel={
              isDone ? t('teams.checklist.doneLabel', {title}) : title
            }
            hasChevron
            onPress={actionByStep[step]}
          />
        );
      })}
      <ActionSheet
        title={t('teams.checklist.steps.schedule.title')}
        isVisible={isScheduleMenuVisible}
        onClose={() => setIsScheduleMenuVisible(false)}
        actions={[
          {
            title: t('teams.checklist.addEvent'),
            icon: CalendarPlus,
            onPress: () => navigation.navigate('EventForm'),
          },
          {
            title: t('teams.checklist.importSchedule'),
            icon: FileUp,
            onPress: () =>
              navigation.navigate('Import', {importType: 'schedule'}),
          },
        ]}
      />
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
