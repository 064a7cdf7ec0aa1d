// Draws every tab through the phone's own device files, which no browser test loads.
import 'react-native-gesture-handler/jestSetup';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import App from '../App';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-documents/picker', () => ({}));

// The query cache's timers would keep the process alive for minutes.
jest.useFakeTimers({ advanceTimers: true });
configure({ asyncUtilTimeout: 120000 });

test('a phone starts signed out, and every tab opens', async () => {
  await render(<App />);
  expect(
    await screen.findByText('Nothing yet. Paste a link or record.'),
  ).toBeTruthy();
  for (const [tab, text] of [
    ['Library', 'Transcripts'],
    ['Studio', /Create from a video/],
    ['Voice', /How it will be read/],
    ['Account', 'Enter your server’s address first.'],
  ]) {
    await fireEvent.press(screen.getByLabelText(tab));
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
  }
}, 300000);
