import { openProject, useEditor } from './editor';

jest.mock('../services/studio/projectStore', () => ({
  readProject: async id => ({ id }),
}));
jest.mock('../services/workspace', () => ({ workspace: () => ({ db: 'db' }) }));

test('a project that is read late does not replace the one gone back to', async () => {
  await openProject('first');
  await Promise.all([openProject('second'), openProject('first')]);
  expect(useEditor.getState().project.id).toBe('first');
});
