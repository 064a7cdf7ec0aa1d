import path from 'node:path';
import { button, field, openTab } from './actions.js';

export const choice = (page, name) =>
  page.getByRole('radio', { name, exact: typeof name === 'string' });

export const slider = (page, name) => page.getByRole('slider', { name });

export async function pickFile(page, buttonName, file) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await choosing).setFiles(file);
}

export async function createProject(page, video) {
  await openTab(page, 'Studio');
  await pickFile(page, 'Create from a video', video);
  await button(page, 'Auto-caption').waitFor();
  // The picture comes once the editor has measured itself.
  await page.getByTestId('picture').waitFor();
}

/** Fills the open sheet's fields by their labels, and closes it. */
export async function fillSheet(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(String(value));
  }
  await button(page, 'Done').click();
}

/** Sets a slider from the keyboard, counting steps from its lowest value. */
export async function slideTo(page, name, steps) {
  await slider(page, name).press('Home');
  for (let step = 0; step < steps; step++) {
    await page.keyboard.press('ArrowRight');
  }
}

/** Exports as MP4, SRT or VTT to `file`, by its extension. */
export async function exportTo(page, file) {
  const format = path.extname(file).slice(1).toUpperCase();
  if (!(await page.getByRole('dialog').isVisible())) {
    await button(page, 'Export').click();
  }
  const downloading = page.waitForEvent('download');
  await button(page, `Export ${format}`).click();
  await (await downloading).saveAs(file);
  return file;
}
