import {
  describeLeadingNotice,
  getAdviceStatus,
  getQueryAdviceStatus,
  isBeforeQueryEdit,
} from './advice';

test.each([
  ['current', 'a version 1 copy without notices', {}],
  ['withdrawn', 'a later correction', { notices: [{ kind: 'correction' }, { kind: 'withdrawn' }] }],
  ['correction', 'a notice of an unknown kind', { notices: [{ kind: 'disputed' }] }],
  ['hidden', 'a reply whose entry is hidden', { notices: [], isEntryHidden: true }],
])('getAdviceStatus returns %s for %s', (expectedStatus, _description, advice) => {
  expect(getAdviceStatus(advice)).toBe(expectedStatus);
});

test.each([
  ['current', 'open'],
  ['hidden', 'resolved'],
])('getQueryAdviceStatus returns %s for a version 1 %s query without an entry', (status, state) => {
  expect(getQueryAdviceStatus({ state, isEntryAvailable: false })).toBe(status);
});

test('describeLeadingNotice quotes the newest notice of the most severe kind', () => {
  const notices = [
    { kind: 'correction', body: 'Third' },
    { kind: 'withdrawn', body: 'Second' },
    { kind: 'withdrawn', body: 'First' },
  ];

  expect(describeLeadingNotice({ notices })).toBe('Withdrawn: Second');
});

test('getQueryAdviceStatus ignores the isEntryAvailable of an earlier, open revision', () => {
  const query = { state: 'resolved', adviceStatus: 'current', isEntryAvailable: false };

  expect(getQueryAdviceStatus(query)).toBe('current');
});

test('isBeforeQueryEdit reads predatesQueryEdit from a reply that is built from an entry', () => {
  expect(isBeforeQueryEdit({ predatesQueryEdit: true })).toBe(true);
});
