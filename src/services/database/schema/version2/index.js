import * as account from './account';
import * as studio from './studio';
import * as summary from './summary';
import * as transcript from './transcript';
import * as voice from './voice';
import * as work from './work';

export const version2 = [
  work,
  transcript,
  voice,
  summary,
  studio,
  account,
].flatMap(area => area.steps);
