import { Failure } from '../../../core/failures';
import { writeFile } from '../device/files';
import { downloadFile } from '../downloads';
import { keepAudio } from './audio';
import { newDevice } from './testing/talk';

jest.mock('../downloads');

test('keeping the audio says when the connection is lost, and then fetches only the rest', async () => {
  const { db } = await newDevice();
  await db.update('jobs', { id: 'job' }, { durationSec: 90 });
  const save = (_, file) => writeFile(file, new Uint8Array(44));
  downloadFile
    .mockImplementationOnce(save)
    .mockRejectedValueOnce(new Failure('offline'))
    .mockImplementation(save);
  await expect(keepAudio('job')).rejects.toMatchObject({
    code: 'audio_not_on_device',
  });
  await keepAudio('job');
  await keepAudio('job');
  expect(
    downloadFile.mock.calls.map(([, file]) => file.split('/').pop()),
  ).toEqual(['0.wav', '1.wav', '1.wav', '2.wav']);
});
