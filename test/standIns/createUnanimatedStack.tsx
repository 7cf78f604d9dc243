/**
 * The real stack navigator without transitions. They run on the native driver, so in Jest a screen
 * that fades in on Android would keep an opacity of 0.
 */
export function createUnanimatedStack() {
  const Stack = jest.requireActual('@react-navigation/stack').createStackNavigator();

  function Navigator({ screenOptions, ...props }) {
    const getOptions = (screen) => ({ ...screenOptions(screen), animation: 'none' });
    return <Stack.Navigator {...props} screenOptions={getOptions} />;
  }

  return { ...Stack, Navigator };
}
