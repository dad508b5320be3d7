import {
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Portal} from 'react-native-paper';
import type {Permission} from '../../domain/teams/permissions';
import {PermissionGate} from '../components/app/PermissionGate';
import {SheetStackLayer} from '../components/ui/SheetStack';
import {useServices} from '../hooks/contexts';
import {navigationTheme} from '../styles/themes';
import type {
  ScreenDefinition,
  ScreenDefinitions,
  StackRoutes,
} from './routeTypes';

const Stack = createNativeStackNavigator<ParamListBase>();

interface ScreenStackProps {
  /** The first entry is the initial screen. */
  screens: Partial<ScreenDefinitions<StackRoutes>>;
  /** Components that need the navigation context but are not screens. */
  children?: ReactNode;
}

function createPermissionLayout(permission: Permission) {
  return ({children}: {children: ReactElement}) => (
    <PermissionGate permission={permission}>{children}</PermissionGate>
  );
}

export function ScreenStack({screens, children}: ScreenStackProps) {
  const {display} = useServices();
  const definitions = Object.entries(screens) as [
    string,
    ScreenDefinition<object>,
  ][];
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={display.hideSplashScreen}>
      {/* A sheet renders in this host, so that it keeps the session, team and navigation contexts. */}
      <Portal.Host>
        <SheetStackLayer style={styles.screens}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {definitions.map(
              ([routeName, {component, permission, options}]) => (
                <Stack.Screen
                  key={routeName}
                  name={routeName}
                  component={component}
                  options={options}
                  layout={permission && createPermissionLayout(permission)}
                />
              ),
            )}
          </Stack.Navigator>
        </SheetStackLayer>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
