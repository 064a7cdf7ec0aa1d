// The editor on the phone's own device files, with the system's FFmpeg behind FFmpegKit.
import 'react-native-gesture-handler/jestSetup';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { FFmpegKit } from 'ffmpeg-kit-react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { fileExists } from '../../services/device/files';
import { renderVideo } from '../../services/studio/exporting';
import { createFromPickedVideo } from '../../services/studio/projectMedia';
import { deleteProject, readProject } from '../../services/studio/projectStore';
import {
  openWorkspace,
  setWorkspace,
  workspace,
} from '../../services/workspace';
import { useEditor } from '../../stores/editor';
import { WITH_QUERIES } from '../../testing/queries';
import { EditorScreen } from './EditorScreen';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-video', () => 'Video');

jest.setTimeout(300000);

const Stack = createNativeStackNavigator();
let projectId;

beforeAll(async () => {
  setWorkspace(await openWorkspace('creator'));
  // iOS refuses to overwrite, and finds a bundled file by its bare name.
  FileSystem.cpAsset = (name, target) =>
    FileSystem.cp(`node_modules/@embedpdf/fonts-tc/fonts/${name}`, target);
});

beforeEach(async () => {
  const file = `${Dirs.CacheDir}/IMG_1.mp4`;
  execFileSync('ffmpeg', [
    ...'-v error -f lavfi -i color=blue:90x160:10:d=4'.split(' '),
    file,
  ]);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file://${file}`, fileName: 'IMG_1.mp4', fileSize: 1 }],
  });
  projectId = await createFromPickedVideo('gallery');
});

async function openEditor() {
  await render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            initialParams={{ projectId }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
    WITH_QUERIES,
  );
  const nativeEvent = { layout: { width: 390, height: 270 } };
  await fireEvent(await screen.findByTestId('stage'), 'layout', {
    nativeEvent,
  });
}

const press = name => fireEvent.press(screen.getByRole('button', { name }));

async function startExport() {
  await screen.findByRole('button', {
    name: 'Export MP4',
    disabled: false,
    busy: false,
  });
  await press('Export MP4');
}

async function addLine(text) {
  await press('Add line');
  await fireEvent.changeText(screen.getByLabelText('Text'), text);
  await press('Done');
}

test('a line is saved, and exported with the fallback encoder when the phone’s own fails', async () => {
  await openEditor();
  await addLine('搭𨋢');
  await press('Export');
  await startExport();
  await screen.findByText('Your video is ready.');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const encoders = FFmpegKit.executeWithArgumentsAsync.mock.calls
    .filter(([args]) => args.includes('-c:v'))
    .map(([args]) => args[args.indexOf('-c:v') + 1]);
  expect(encoders).toEqual(['h264_videotoolbox', 'mpeg4']);
  expect(fs.readdirSync(`${Dirs.CacheDir}/caption-fonts`)).toEqual([
    'NotoSansHant-Bold.otf',
  ]);
  expect(
    fs.readFileSync(`${Dirs.CacheDir}/outbox/IMG_1.mp4`).includes('mp4v'),
  ).toBe(true);
  expect(await readProject(projectId)).toEqual(useEditor.getState().project);
});

test('a failed save is shown, and Retry loses nothing', async () => {
  await openEditor();
  jest
    .spyOn(workspace().db, 'transaction')
    .mockRejectedValueOnce(new Error('disk is full'));
  await addLine('你好');
  await screen.findByText(/disk is full/);
  await press('Retry');
  await waitFor(() => expect(screen.queryByText(/disk is full/)).toBe(null));
  expect((await readProject(projectId)).layers[0].lines[0].text).toBe('你好');
});

test('a cancelled export leaves no file, and a deleted project nothing at all', async () => {
  const folder = workspace().path(`projects/${projectId}`);
  const stop = new AbortController();
  await expect(
    renderVideo(await readProject(projectId), {
      signal: stop.signal,
      onProgress: () => stop.abort(),
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(await fileExists(`${folder}/export`)).toBe(false);
  await deleteProject(projectId);
  expect(await fileExists(folder)).toBe(false);
  await expect(readProject(projectId)).rejects.toMatchObject({
    code: 'studio_project_gone',
  });
});

test('a video whose end is missing makes no project', async () => {
  const file = `${Dirs.CacheDir}/cut.mp4`;
  execFileSync('ffmpeg', [
    ...'-v error -f lavfi -i testsrc=64x64:10:d=8 -g 10 -movflags faststart'.split(
      ' ',
    ),
    file,
  ]);
  fs.truncateSync(file, fs.statSync(file).size >> 1);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file://${file}`, fileName: 'cut.mp4', fileSize: 1 }],
  });
  await expect(createFromPickedVideo('gallery')).rejects.toMatchObject({
    code: 'file_cut_short',
  });
});
