import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { encodeWav, SPEECH_RATE } from '../../../core/wav';
import { writeFile } from '../../services/device/files';
import { openSpeechOutput } from '../../services/device/speechOutput';
import { downloadFile } from '../../services/downloads';
import { hear, newDevice } from '../../services/transcript/testing/talk';
import { WITH_QUERIES } from '../../testing/queries';
import { TranscriptScreen } from './TranscriptScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('../../services/device/speechOutput');
jest.mock('../../services/downloads');

const Stack = createNativeStackNavigator();
const WAV = encodeWav(new Int16Array(31 * SPEECH_RATE));
const fetched = () =>
  downloadFile.mock.calls.map(([, file]) => file.split('/').pop());

test("a summary's point is played, and then its video can be opened there", async () => {
  const { db } = await newDevice();
  await db.update('jobs', { id: 'job' }, { durationSec: 90, channel: '頻道' });
  await hear(2, ['A', 65, 70, '星期五之前交。']);
  downloadFile.mockImplementation((_, file) => writeFile(file, WAV));
  const output = {};
  for (const name of 'add setRate restart pause resume close'.split(' ')) {
    output[name] = jest.fn();
  }
  openSpeechOutput.mockReturnValue(output);
  await render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen
          name="Transcript"
          component={TranscriptScreen}
          initialParams={{ jobId: 'job', startSec: 65 }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    WITH_QUERIES,
  );
  await waitFor(() => expect(output.add).toHaveBeenCalled());
  expect(fetched()).toEqual(['2.wav']);

  await fireEvent.press(await screen.findByText('頻道'));
  expect(output.pause).toHaveBeenCalled();
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.youtube.com/watch?v=abcdefghijk&t=65s',
  );
});
