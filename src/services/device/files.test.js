import fs from 'node:fs';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { useSession } from '../../stores/session';
import { downloadFile } from '../downloads';
import * as files from './files';
import { shareFile } from './share';

test('files are written into new folders, and read back no further than their end', async () => {
  await files.writeFile('a/b/one.bin', Uint8Array.of(1, 2));
  await files.appendFile('a/b/one.bin', Uint8Array.of(255));
  await files.writeFile('a/b/two.txt', '𨋢');
  expect([...(await files.readBytes('a/b/one.bin', 1, 10))]).toEqual([2, 255]);
  expect(await files.readBytes('a/b/one.bin', 3)).toHaveLength(0);
  await files.copyFile('a/b/two.txt', 'a/b/one.bin');
  await files.moveFile('a/b/one.bin', 'c/moved.txt');
  expect(await files.readText('c/moved.txt')).toBe('𨋢');
  await files.removeFile('a');
  await files.removeFile('a');
  expect(await files.listFolder('a/b')).toEqual([]);
});

test('a file is shared under its title, again and again', async () => {
  await files.writeFile('exports/latest.txt', 'text');
  const file = {
    path: 'exports/latest.txt',
    name: '煲湯 EP2 🍲.txt',
    type: 'text/plain',
  };
  await shareFile(file);
  await shareFile(file);
  expect(decodeURIComponent(Share.open.mock.lastCall[0].url)).toMatch(
    /\/煲湯 EP2 🍲\.txt$/,
  );
});

describe('a download', () => {
  // The library saves the body of any answer.
  const answerWith = (status, body) =>
    FileSystem.fetchManaged.mockImplementation((url, { path }) => {
      fs.writeFileSync(path, body);
      return { result: Promise.resolve({ status }), cancel() {} };
    });
  beforeEach(() =>
    useSession.setState({ serverUrl: 'https://example.com', token: 't' }),
  );

  test('carries the token and leaves only the file', async () => {
    answerWith(200, 'audio');
    await downloadFile('/x', 'good/x.wav');
    expect(FileSystem.fetchManaged.mock.lastCall[1].headers).toEqual({
      Authorization: 'Bearer t',
    });
    expect(await files.listFolder('good')).toEqual(['x.wav']);
  });

  test('that is refused leaves no file, and a 401 ends the sign-in', async () => {
    answerWith(402, '{"code":"insufficient_credit"}');
    await expect(downloadFile('/x', 'bad/x.wav')).rejects.toMatchObject({
      code: 'insufficient_credit',
    });
    answerWith(401, '<html>');
    await expect(downloadFile('/x', 'bad/x.wav')).rejects.toMatchObject({
      code: 'sign_in_needed',
    });
    expect(useSession.getState().token).toBeNull();
    expect(await files.listFolder('bad')).toEqual([]);
  });
});
