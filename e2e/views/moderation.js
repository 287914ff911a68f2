import { fillFields, pressControls } from '../support/actions';
import { LIST_STATES } from '../support/dataStates';

const MODERATION_PATH = ['Profile', /^Moderation/];
const REPORTS_PATH = [...MODERATION_PATH, /^Reports/];

async function openMember(page) {
  await fillFields(page, { 'Name, email or number': 'okafor' });
  await pressControls(page, /^Tom Okafor/);
}

export const MODERATION_VIEWS = [
  { name: 'applicants', path: MODERATION_PATH, requestPath: /\/applicants$/, states: LIST_STATES },
  { name: 'reject-sheet', path: [...MODERATION_PATH, 'Reject'] },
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
    states: ['loading', 'error', 'longest-text'],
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
];
