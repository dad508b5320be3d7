import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderHook} from '@testing-library/react-native';
import {useCloseScreen} from './useCloseScreen';

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = ['List', 'Detail', 'Form'];

/** Renders the hook in the last screen of a stack of `ROUTE_NAMES`. */
function renderFormScreen() {
  const navigation = createNavigationContainerRef<ParamListBase>();
  const {result} = renderHook(useCloseScreen, {
    wrapper: ({children}) => (
      <NavigationContainer
        ref={navigation}
        initialState={{routes: ROUTE_NAMES.map(name => ({name}))}}>
        <Stack.Navigator>
          {ROUTE_NAMES.map(name => (
            <Stack.Screen key={name} name={name}>
              {() => name === 'Form' && children}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    ),
  });
  return {navigation, closeScreen: result.current};
}

test('closeScreen returns to the previous screen', () => {
  const {navigation, closeScreen} = renderFormScreen();

  act(closeScreen);

  expect(navigation.getCurrentRoute()?.name).toBe('Detail');
});

test('closeScreen does nothing after the user has left the screen', () => {
  const {navigation, closeScreen} = renderFormScreen();
  act(() => navigation.goBack());

  act(closeScreen);

  expect(navigation.getCurrentRoute()?.name).toBe('Detail');
});
