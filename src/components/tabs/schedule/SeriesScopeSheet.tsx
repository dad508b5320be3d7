import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  SERIES_SCOPES,
  type SeriesScope,
} from '../../../../domain/schedule/models';
import type {EventOperation} from '../../../hooks/schedule/useEventOperation';
import {spacing} from '../../../styles/tokens';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';
import {Typography} from '../../ui/Typography';

interface SeriesScopeSheetProps {
  operation: EventOperation;
  isVisible: boolean;
  onConfirm(scope: SeriesScope): void;
  onClose(): void;
}

/** The confirmation for an event of a series, with one button for each scope. */
export function SeriesScopeSheet({
  operation,
  isVisible,
  onConfirm,
  onClose,
}: SeriesScopeSheetProps) {
  const {t} = useTranslation();
  const variantByScope =
    operation === 'restoreEvent'
      ? ({single: 'primary', following: 'secondary'} as const)
      : ({single: 'destructive', following: 'secondaryDestructive'} as const);
  return (
    <Sheet
      title={t(`schedule.actions.${operation}.question`)}
      subtitle={t('schedule.scope.explanation')}
      isVisible={isVisible}
      hasCloseButton={false}
      onClose={onClose}>
      <Typography color="textSecondary">
        {t(`schedule.actions.${operation}.message`)}
      </Typography>
      <View style={styles.buttons}>
        {SERIES_SCOPES.map(scope => (
          <Button
            key={scope}
            label={t(`schedule.actions.${operation}.scopes.${scope}`)}
            variant={variantByScope[scope]}
            onPress={() => onConfirm(scope)}
          />
        ))}
        <Button
          label={t(`schedule.actions.${operation}.dismiss`)}
          variant="secondary"
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm, marginTop: spacing.sm},
});
