/**
 * The real stack navigator without transitions. They run on the native driver, so in Jest a screen
 * that fades in on Android would keep an opacity of 0.
 */
export function createUnanimatedStack() {
  const Stack = jest.requireActual('@react-navigation/stack').createStackNavigator();

  function Navigator({ screenOptions, ...props }) {
    return <Stack.Navigator {...props} screenOptions={{ ...screenOptions, animation: 'none' }} />;
  }

  return { ...Stack, Navigator };
}
