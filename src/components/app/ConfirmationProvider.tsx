import {useCallback, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '../../hooks/useConfirmation';
import {spacing} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {Typography} from '../ui/Typography';

export function ConfirmationProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRequestRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation: RequestConfirmation = useCallback(nextRequest => {
    resolveRequestRef.current?.(false);
    setRequest(nextRequest);
    setIsVisible(true);
    return new Promise(resolve => {
      resolveRequestRef.current = resolve;
    });
  }, []);

  function closeDialog(isConfirmed: boolean) {
    setIsVisible(false);
    resolveRequestRef.current?.(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          isVisible={isVisible}
          hasCloseButton={false}
          onClose={() => closeDialog(false)}>
          {request.message ? (
            <Typography color="textSecondary">{request.message}</Typography>
          ) : null}
          <View style={styles.buttons}>
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => closeDialog(false)}
              style={styles.button}
            />
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
              style={styles.button}
            />
          </View>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: {flexGrow: 1, minWidth: '40%'},
});
