import account from './account.json';
import alerts from './alerts.json';
import common from './common.json';
import community from './community.json';
import guidance from './guidance.json';
import moderation from './moderation.json';
import route from './route.json';
import settings from './settings.json';
import shelters from './shelters.json';
import tips from './tips.json';

export const en = {
  account,
  alerts,
  common,
  community,
  guidance,
  moderation,
  route,
  settings,
  shelters,
  tips,
};
