import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ConfirmationProvider} from './src/components/app/ConfirmationProvider';
import {ErrorBoundary} from './src/components/app/ErrorBoundary';
import {RuntimeProvider} from './src/components/app/RuntimeProvider';
import {ToastHost} from './src/components/app/ToastHost';
import {SheetStackProvider} from './src/components/ui/SheetStack';
import {createI18n} from './src/i18n/createI18n';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {AppServices} from './src/services/AppServices';
import {paperTheme} from './src/styles/themes';
import {colors} from './src/styles/tokens';

export function App({services}: {services: AppServices}) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary services={services}>
            <RuntimeProvider services={services}>
              <SheetStackProvider>
                <PaperProvider theme={paperTheme}>
                  <ConfirmationProvider>
                    <AppNavigator />
                  </ConfirmationProvider>
                </PaperProvider>
              </SheetStackProvider>
              <ToastHost />
            </RuntimeProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
