import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import about from './en-GB/about.json';
import auth from './en-GB/auth.json';
import bookmarks from './en-GB/bookmarks.json';
import common from './en-GB/common.json';
import content from './en-GB/content.json';
import cpd from './en-GB/cpd.json';
import databank from './en-GB/databank.json';
import enums from './en-GB/enums.json';
import errors from './en-GB/errors.json';
import forms from './en-GB/forms.json';
import guard from './en-GB/guard.json';
import helpRequests from './en-GB/helpRequests.json';
import hub from './en-GB/hub.json';
import members from './en-GB/members.json';
import moderation from './en-GB/moderation.json';
import notices from './en-GB/notices.json';
import notifications from './en-GB/notifications.json';
import profile from './en-GB/profile.json';
import queries from './en-GB/queries.json';
import search from './en-GB/search.json';

const translation = {
  about,
  auth,
  bookmarks,
  common,
  content,
  cpd,
  databank,
  enums,
  errors,
  forms,
  guard,
  helpRequests,
  hub,
  members,
  moderation,
  notices,
  notifications,
  profile,
  queries,
  search,
};

// A newer server can send an enum value that has no label: `clinical_audit` becomes "Clinical audit".
function formatMissingKey(key, defaultValue = key) {
  if (!key.startsWith('enums.') || defaultValue !== key) {
    return defaultValue;
  }
  const words = key.split('.').at(-1).replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-GB',
  resources: { 'en-GB': { translation } },
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
  parseMissingKeyHandler: formatMissingKey,
});

/** For code outside components, which use useTranslation. */
export const t = i18n.t;
