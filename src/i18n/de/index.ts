import type { en } from '../en';
import * as actions from './actions';
import * as common from './common';
import * as connections from './connections';
import * as errors from './errors';
import * as log from './log';
import * as qr from './qr';
import * as room from './room';
import * as rooms from './rooms';
import * as settings from './settings';

export const de: typeof en = {
  ...actions,
  ...common,
  ...connections,
  ...errors,
  ...log,
  ...qr,
  ...room,
  ...rooms,
  ...settings,
};
