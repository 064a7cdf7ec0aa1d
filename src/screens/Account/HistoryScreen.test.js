import '@shopify/flash-list/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { fetchCredits, fetchReceipts } from '../../api/account';
import { openWorkspace, setWorkspace } from '../../services/workspace';
import { WITH_QUERIES } from '../../testing/queries';
import { HistoryScreen } from './HistoryScreen';

jest.mock('../../api/account');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const Stack = createNativeStackNavigator();
const JOB = { group: 'job', jobId: 'job', reason: 'transcribe', createdAt: 1 };
const NEWEST_FIRST = Array.from({ length: 110 }, (_, minute) => ({
  ...JOB,
  id: minute + 1,
  refKey: `job:${2 * minute}`,
  delta: -1,
})).reverse();

test("a 110-minute job's receipt is whole, though its entries take two pages", async () => {
  setWorkspace(await openWorkspace('history'));
  fetchReceipts.mockResolvedValue({
    receipts: [{ ...JOB, delta: -110 }],
    next: null,
  });
  fetchCredits.mockImplementation(async ({ before }) =>
    before
      ? { entries: NEWEST_FIRST.slice(100), next: null }
      : { entries: NEWEST_FIRST.slice(0, 100), next: 11 },
  );
  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="History" component={HistoryScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    WITH_QUERIES,
  );
  await fireEvent.press(await screen.findByText('−110'));
  await screen.findByText(/1:49:00 to 1:50:00/);
  await fireEvent.press(screen.getByText('Show earlier'));
  await screen.findByText(/, 0:00 to 1:00/);
  expect(screen.getAllByText('−1')).toHaveLength(110);
  expect(screen.getByText('−110')).toBeTruthy();
});
