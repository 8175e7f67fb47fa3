import type { en } from '../en';
import { alerts } from './alerts';
import { appeals } from './appeals';
import { common } from './common';
import { contacts } from './contacts';
import { device } from './device';
import { dictate } from './dictate';
import { drafts } from './drafts';
import { errors } from './errors';
import { home } from './home';
import { match } from './match';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { pdf } from './pdf';
import { photos } from './photos';
import { report } from './report';
import { reportExport } from './reportExport';
import { reportForm } from './reportForm';
import { settings } from './settings';
import { signIn } from './signIn';
import { tabs } from './tabs';
import { time } from './time';
import { vehicles } from './vehicles';
import { voiceNotes } from './voiceNotes';

export const de: typeof en = {
  alerts,
  appeals,
  common,
  contacts,
  device,
  dictate,
  drafts,
  errors,
  home,
  match,
  moderation,
  notifications,
  offers,
  onboarding,
  pdf,
  photos,
  report,
  reportExport,
  reportForm,
  settings,
  signIn,
  tabs,
  time,
  vehicles,
  voiceNotes,
};
