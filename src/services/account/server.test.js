import { fetchHealth } from '../../api/account';
import { useSession } from '../../stores/session';
import { TokenStore } from '../device/tokenStore';
import { changeServer, parseServerUrl } from './server';

jest.mock('../../api/account');

test.each([
  ['speech.example.com', 'https://speech.example.com'],
  [' HTTPS://Speech.Example.com/api/ \n', 'https://speech.example.com/api'],
  ['http：//192。168。1。5：8730', 'http://192.168.1.5:8730'],
])('%s is %s', (typed, address) => expect(parseServerUrl(typed)).toBe(address));

test.each(['', 'ftp://example.com', 'https://me@example.com', 'two words'])(
  '"%s" is refused',
  typed => expect(() => parseServerUrl(typed)).toThrow('bad_server_url'),
);

test('a mistyped address changes nothing, and another server never receives the old token', async () => {
  await TokenStore.write('secret');
  useSession.setState({
    serverUrl: 'https://old.example.com',
    token: 'secret',
  });
  await changeServer('old.example.com');
  fetchHealth.mockRejectedValueOnce(new Error('No such host'));
  fetchHealth.mockResolvedValueOnce('<html>Another site</html>');
  for (const address of ['nwe.example.com', 'example.com']) {
    await expect(changeServer(address)).rejects.toThrow('not_a_server');
  }
  expect(await TokenStore.read()).toBe('secret');
  fetchHealth.mockResolvedValueOnce({ engines: {} });
  await changeServer('new.example.com');
  expect(useSession.getState().token).toBeNull();
  expect(await TokenStore.read()).toBeNull();
});
