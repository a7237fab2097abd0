import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../components/state/ErrorBoundary';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which competes with sliders, charts and maps.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// A native modal would hide toasts, so modal screens are pushed and only animate like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 280 };

export function renderInErrorBoundary({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

/** A stack of `screens`, which opens on the first. `children` can navigate from outside any. */
export function RootStack({ screens, children }) {
  return (
    <NavigationContainer theme={DarkTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderInErrorBoundary}>
        {Object.entries(screens).map(([name, { component, isModal }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isModal ? MODAL_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
