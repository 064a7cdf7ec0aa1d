import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ScreenBoundary } from './ScreenBoundary';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();
let broken = true;

function Fragile() {
  if (broken) {
    throw new Error('no such row');
  }
  return <Text>Mended</Text>;
}

const Guarded = () => (
  <ScreenBoundary>
    <Fragile />
  </ScreenBoundary>
);

test('a screen that fails names the fault, and Retry draws it again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Guarded" component={Guarded} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByText(/no such row/)).toBeOnTheScreen();
  broken = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
}, 60_000);
