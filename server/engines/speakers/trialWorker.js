import { openCampPlus } from './campPlus.js';

export default async function open({ folder, threads }) {
  await openCampPlus(folder, threads);
  return {};
}
