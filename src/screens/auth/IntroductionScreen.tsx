import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandMark} from '../../components/auth/BrandMark';
import {IllustrationPanel} from '../../components/auth/IllustrationPanel';
import {AvailabilityIllustration} from '../../components/auth/illustrations/AvailabilityIllustration';
import {ChatIllustration} from '../../components/auth/illustrations/ChatIllustration';
import {GameDayIllustration} from '../../components/auth/illustrations/GameDayIllustration';
import {ProgressSegments} from '../../components/setup/ProgressSegments';
import {Button, IconButton} from '../../components/ui/Button';
import {HeaderBar} from '../../components/ui/HeaderBar';
import {Screen} from '../../components/ui/Screen';
import {ScrollContent} from '../../components/ui/ScrollContent';
import {Typography} from '../../components/ui/Typography';
import {useRuntime} from '../../hooks/contexts';
import {useHardwareBack} from '../../hooks/useHardwareBack';
import {useLayout} from '../../hooks/useLayout';
import {sizes, spacing} from '../../styles/tokens';

const STEPS = [
  {key: 'season', Illustration: AvailabilityIllustration},
  {key: 'chat', Illustration: ChatIllustration},
  {key: 'gameDay', Illustration: GameDayIllustration},
] as const;

export function IntroductionScreen() {
  const {t} = useTranslation();
  const {completeIntroduction} = useRuntime().authStore;
  const {isCompact, isShort, isSplit} = useLayout();
  const [stepIndex, setStepIndex] = useState(0);
  const {key, Illustration} = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const isTablet = !isCompact && !isShort;
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(stepIndex > 0, showPreviousStep);

  return (
    <Screen>
      <HeaderBar
        actions={
          <Button
            label={t('accounts.introduction.skip')}
            variant="plain"
            onPress={completeIntroduction}
          />
        }>
        <BrandMark size={32} />
        <Typography variant="title">{t('common.appName')}</Typography>
      </HeaderBar>
      <ScrollContent>
        <View style={[styles.panes, isSplit && styles.splitPanes]}>
          <IllustrationPanel style={styles.illustration}>
            <Illustration />
          </IllustrationPanel>
          <View
            style={[
              styles.textPane,
              isSplit && styles.splitTextPane,
              isTablet && styles.tabletTextPane,
            ]}>
            <View style={styles.progress}>
              <ProgressSegments
                label={t('accounts.introduction.progress', {
                  stepNumber: stepIndex + 1,
                  stepCount: STEPS.length,
                })}
                filledCount={stepIndex + 1}
                segmentCount={STEPS.length}
              />
            </View>
            <Typography
              role="heading"
              aria-live="polite"
              variant="display"
              size={isTablet ? 34 : 26}>
              {t(`accounts.introduction.${key}.title`)}
            </Typography>
            <Typography
              color="textSecondary"
              size={isTablet ? 18 : 16}
              style={styles.message}>
              {t(`accounts.introduction.${key}.message`)}
            </Typography>
            <View style={styles.buttons}>
              {stepIndex > 0 && (
                <IconButton
                  label={t('common.back')}
                  icon={ChevronLeft}
                  onPress={showPreviousStep}
                />
              )}
              <Button
                label={t(
                  isLastStep
                    ? 'accounts.introduction.finish'
                    : 'accounts.introduction.next',
                )}
                onPress={
                  isLastStep
                    ? completeIntroduction
                    : () => setStepIndex(stepIndex + 1)
                }
                style={styles.nextButton}
              />
            </View>
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flexGrow: 1, gap: spacing.xxl},
  splitPanes: {flexDirection: 'row'},
  illustration: {minHeight: 290},
  textPane: {
    width: '100%',
    maxWidth: sizes.dialogWidth + 2 * spacing.xxxl,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  splitTextPane: {width: '44%'},
  tabletTextPane: {
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.xxxl,
  },
  progress: {width: 120, marginBottom: spacing.xs},
  // Three lines, so that the buttons stay in position between steps.
  message: {minHeight: 72},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  nextButton: {flex: 1},
});
