import * as account from './account';
import * as common from './common';
import * as home from './home';
import * as library from './library';
import * as record from './record';
import * as studio from './studio';
import * as summary from './summary';
import * as transcript from './transcript';
import * as upload from './upload';
import * as voice from './voice';
import * as watch from './watch';
import * as work from './work';

export const areas = {
  common,
  home,
  transcript,
  library,
  account,
  record,
  upload,
  voice,
  summary,
  studio,
  watch,
  work,
};
