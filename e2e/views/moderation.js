import { fillFields, pressControls } from '../support/actions';
import { LIST_STATES } from '../support/dataStates';

const MODERATION_PATH = ['Profile', /^Moderation/];
const REPORTS_PATH = [...MODERATION_PATH, /^Reports/];
const APPLICANTS_PATH = [...MODERATION_PATH, /^Pending applicants/];
const CHECKS_PATH = [...MODERATION_PATH, /^Registration checks/];

async function openMember(page) {
  await fillFields(page, { 'Name, email or number': 'okafor' });
  await pressControls(page, /^Tom Okafor/);
}

export const MODERATION_VIEWS = [
  {
    name: 'moderation',
    path: MODERATION_PATH,
    requestPath: /\/(summary|statistics)$/,
    states: ['loading', 'error', 'offline'],
  },
  { name: 'applicants', path: APPLICANTS_PATH, requestPath: /\/applicants$/, states: LIST_STATES },
  { name: 'approval-sheet', path: [...APPLICANTS_PATH, 'Approve'] },
  { name: 'reject-sheet', path: [...APPLICANTS_PATH, 'Reject', 'Number not found'] },
  {
    name: 'registration-checks',
    path: CHECKS_PATH,
    requestPath: /\/registration-checks$/,
    states: LIST_STATES,
  },
  { name: 'registration-confirmation-sheet', path: [...CHECKS_PATH, 'Confirm'] },
  {
    name: 'reports',
    path: REPORTS_PATH,
    requestPath: /\/reports$/,
    states: [...LIST_STATES, 'former-member'],
  },
  { name: 'report-menu', path: [...REPORTS_PATH, 'Report options'] },
  { name: 'removal-sheet', path: [...REPORTS_PATH, /^Remove/] },
  {
    name: 'members',
    path: [...MODERATION_PATH, 'Members'],
    requestPath: /\/users$/,
    states: LIST_STATES,
  },
  {
    name: 'member',
    path: [...REPORTS_PATH, 'Report options', /^View/],
    requestPath: /\/users\/./,
    states: ['loading', 'error', 'unavailable', 'longest-text'],
  },
  {
    name: 'suspend-sheet',
    path: [...MODERATION_PATH, 'Members'],
    async prepare(page) {
      await openMember(page);
      await pressControls(page, 'Suspend member');
    },
  },
  {
    name: 'categories',
    path: [...MODERATION_PATH, 'Categories'],
    requestPath: /^\/categories$/,
    states: LIST_STATES,
  },
  { name: 'category-sheet', path: [...MODERATION_PATH, 'Categories', 'Add category'] },
  {
    name: 'hidden-entries',
    path: [...MODERATION_PATH, 'Hidden entries'],
    requestPath: /\/hidden-entries$/,
    states: LIST_STATES,
  },
  {
    name: 'audit-log',
    path: [...MODERATION_PATH, 'Audit log'],
    requestPath: /\/audit-log$/,
    states: LIST_STATES,
  },
  { name: 'erasure-sheet', path: [...MODERATION_PATH, 'Audit log', 'Erase text'] },
];
