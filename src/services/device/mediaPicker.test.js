import { pick } from '@react-native-documents/picker';
import fs from 'node:fs';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { readText } from './files';
import { discardMedia, keepMedia, pickMedia } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../../node_modules/@react-native-documents/picker/src/errors',
  ),
  types: { allFiles: 'all', audio: 'audio', video: 'video' },
  pick: jest.fn(),
}));

const gallery = { from: 'gallery', kind: 'any' };
const files = { from: 'files', kind: 'any' };

test('the gallery answers a cancel or a fault, and Files rejects with it', async () => {
  launchImageLibrary.mockResolvedValueOnce({ didCancel: true });
  expect(await pickMedia(gallery)).toBe(null);
  launchImageLibrary.mockResolvedValueOnce({
    errorCode: 'others',
    errorMessage: 'No space',
  });
  await expect(pickMedia(gallery)).rejects.toThrow('No space');

  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await pickMedia(files)).toBe(null);
  pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  await expect(pickMedia(files)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test("a picker's temporary copy is moved, from its percent-encoded address", async () => {
  Platform.OS = 'ios';
  const copy = `${Dirs.CacheDir}/會議 1.mov`;
  fs.writeFileSync(copy, 'video');
  launchImageLibrary.mockResolvedValueOnce({
    assets: [
      { uri: encodeURI(`file://${copy}`), fileName: '會議 1.mov', fileSize: 5 },
    ],
  });
  const picked = await pickMedia(gallery);
  expect(picked).toMatchObject({ name: '會議 1.mov', bytes: 5 });
  await keepMedia(picked, 'kept/video.mov');
  await discardMedia(picked);
  expect(await readText('kept/video.mov')).toBe('video');
  expect(fs.existsSync(copy)).toBe(false);
});

test.each(['content://media/audio/7', 'file:///sdcard/talk.opus'])(
  "Android's %s is the person's own file, and is only read",
  async uri => {
    Platform.OS = 'android';
    const [cp, mv, unlink] = ['cp', 'mv', 'unlink'].map(name =>
      jest.spyOn(FileSystem, name).mockResolvedValue(),
    );
    // A provider need not say a file's name or size.
    pick.mockResolvedValueOnce([{ uri, name: null, size: null }]);
    const picked = await pickMedia(files);
    expect(picked).toMatchObject({ name: '', bytes: 0 });
    expect(pick.mock.lastCall[0].type).toContain('application/ogg');

    await keepMedia(picked, 'kept/audio.media');
    await discardMedia(picked);
    expect(cp).toHaveBeenLastCalledWith(
      uri,
      `${Dirs.DocumentDir}/kept/audio.media`,
    );
    expect(mv).not.toHaveBeenCalled();
    expect(unlink).not.toHaveBeenCalled();
  },
);
