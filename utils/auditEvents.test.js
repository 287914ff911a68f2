import { describeAuditEvent } from './auditEvents';

const QUERY_TITLE = 'Warfarin and clarithromycin';

test('names an erased reply’s thread, author and reason', () => {
  const description = describeAuditEvent({
    action: 'content_erased',
    targetType: 'reply',
    queryTitle: QUERY_TITLE,
    authorName: 'Ben Carter',
    reason: 'patient_details',
  });

  expect(description).toMatchObject({
    subject: QUERY_TITLE,
    details: ['Reply by Ben Carter', 'Reason: Patient details'],
  });
});

test('names a removed query by its author and category', () => {
  const event = { action: 'content_removed', targetType: 'query', categoryName: 'Renal' };

  expect(describeAuditEvent(event).subject).toBe('Query by a former member · Renal');
});

test('names both categories of a recategorised entry', () => {
  const { details } = describeAuditEvent({
    action: 'entry_category_changed',
    targetType: 'databank',
    queryTitle: QUERY_TITLE,
    previousCategoryName: 'Renal',
    categoryName: 'Cardiology',
  });

  expect(details).toContain('From Renal to Cardiology');
});

test.each([
  ['Renal', { title: 'Category renamed', subject: 'From Renal to Kidney' }],
  ['Kidney', { title: 'Category moved', subject: 'Kidney' }],
  [null, { title: 'Category changed', subject: 'Kidney' }],
])('describes category_updated with previousCategoryName %s', (previousCategoryName, expected) => {
  const description = describeAuditEvent({
    action: 'category_updated',
    targetType: 'category',
    targetName: 'Kidney',
    categoryName: 'Kidney',
    previousCategoryName,
  });

  expect(description).toMatchObject(expected);
});
