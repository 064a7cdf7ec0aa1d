import { useSession } from '../../stores/session';
import { TokenStore } from '../device/tokenStore';
import { changeServer, parseServerUrl } from './server';

test.each([
  ['speech.example.com', 'https://speech.example.com'],
  [' HTTPS://Speech.Example.com/api/ \n', 'https://speech.example.com/api'],
  ['http：//192。168。1。5：8730', 'http://192.168.1.5:8730'],
])('%s is %s', (typed, address) => expect(parseServerUrl(typed)).toBe(address));

test.each(['', 'ftp://example.com', 'https://me@example.com', 'two words'])(
  '"%s" is refused',
  typed => expect(() => parseServerUrl(typed)).toThrow('bad_server_url'),
);

test('another server never receives the old token', async () => {
  await TokenStore.write('secret');
  useSession.setState({
    serverUrl: 'https://old.example.com',
    token: 'secret',
  });
  await changeServer('old.example.com');
  expect(await TokenStore.read()).toBe('secret');
  await changeServer('new.example.com');
  expect(useSession.getState().token).toBeNull();
  expect(await TokenStore.read()).toBeNull();
});
