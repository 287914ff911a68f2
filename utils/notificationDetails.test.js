import { formatNotificationDetail } from './notificationDetails';

test.each([
  ['Gabapentin in CKD', 'databank', { title: 'Gabapentin in CKD' }],
  ['On “Gabapentin in CKD”', 'reply', { title: 'Gabapentin in CKD' }],
  ['A query in Renal, posted 6 Jan 2027', 'databank', { categoryName: 'Renal' }],
  ['A query posted 6 Jan 2027', 'query', {}],
  ['An item posted 6 Jan 2027', 'hub', {}],
])('returns "%s" for targetType %s without a target', (expectedText, targetType, fields) => {
  const subject = { postedAt: '2027-01-06T12:00:00.000Z', ...fields };

  expect(formatNotificationDetail({ target: null, targetType, subject })).toBe(expectedText);
});
