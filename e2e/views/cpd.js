import { fillFields } from '../support/actions';
import { LIST_STATES } from '../support/dataStates';

const LOG_PATH = ['Profile', 'CPD log'];
const NEW_RECORD_PATH = [...LOG_PATH, 'Add to CPD log'];

export const CPD_VIEWS = [
  {
    name: 'cpd-log',
    login: 'nurse',
    path: LOG_PATH,
    requestPath: /^\/cpd-records/,
    states: LIST_STATES,
  },
  { name: 'cpd-log-without-targets', login: 'member', path: LOG_PATH },
  { name: 'cpd-range-sheet', login: 'nurse', path: [...LOG_PATH, /^Date range/, 'Choose dates'] },
  {
    name: 'cpd-form',
    login: 'nurse',
    path: [...LOG_PATH, /Your advice was accepted/],
    prepare: (page) =>
      fillFields(page, {
        Minutes: '30',
        'What did you learn?': 'Why adhesive strips can damage fragile skin.',
        'How will it help the people you care for?': 'I’ll add it to our care home teaching.',
      }),
    states: ['offline'],
  },
  { name: 'cpd-form-invalid', login: 'member', path: [...NEW_RECORD_PATH, 'Save record'] },
  { name: 'cpd-date-sheet', login: 'member', path: [...NEW_RECORD_PATH, /^Date, /] },
  { name: 'cpd-record', login: 'member', path: [...LOG_PATH, /^Starting gabapentin.*30 min/] },
  {
    name: 'cpd-delete-sheet',
    login: 'member',
    path: [...LOG_PATH, /^E-learning/, 'Delete record'],
  },
  { name: 'cpd-export-sheet', login: 'suspended', path: [/^Export my CPD log/] },
];
