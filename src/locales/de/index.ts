import { account } from './account';
import { common, errors, tabs, validation } from './common';
import { currencies } from './currencies';
import { dataExport } from './dataExport';
import { finance } from './finance';
import { goals } from './goals';
import { habits } from './habits';
import { health } from './health';
import { metrics } from './metrics';
import { notes } from './notes';
import { nutrition } from './nutrition';
import { onboarding } from './onboarding';
import { plan } from './plan';
import { privacy } from './privacy';
import { reminders } from './reminders';
import { scanner } from './scanner';
import { settings } from './settings';
import { today } from './today';
import { water } from './water';

export const de = {
  account,
  common,
  currencies,
  dataExport,
  errors,
  finance,
  goals,
  habits,
  health,
  metrics,
  notes,
  nutrition,
  onboarding,
  plan,
  privacy,
  reminders,
  scanner,
  settings,
  tabs,
  today,
  validation,
  water,
};
