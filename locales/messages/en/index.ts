import { common } from './common';
import { errors } from './errors';
import { validation } from './validation';
import { auth } from './auth';
import { profile } from './profile';
import { settings } from './settings';
import { sync } from './sync';
import { editor } from './editor';
import { jobs } from './jobs';
import { job } from './job';
import { preview } from './preview';
import { pro } from './pro';
import { clients } from './clients';
import { dashboard } from './dashboard';
import { signature } from './signature';
import { backup } from './backup';
import { storage } from './storage';

export const en = {
  common,
  errors,
  validation,
  auth,
  profile,
  settings,
  sync,
  editor,
  jobs,
  job,
  preview,
  pro,
  clients,
  dashboard,
  signature,
  backup,
  storage,
};
