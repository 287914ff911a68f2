import { buildEntrySummary } from './summaries';

test('buildEntrySummary puts a notice, without its author’s name, before adviceBody', () => {
  const createdAt = '2027-01-07T12:00:00.000Z';
  const author = { name: 'Tom Okafor' };

  const summary = buildEntrySummary({
    id: 'entry-id',
    title: 'Starting gabapentin',
    adviceBody: 'Start at 1000 mg.',
    adviceAuthorProfession: 'pharmacist',
    acceptedAt: createdAt,
    notices: [
      { kind: 'correction', body: 'It is 100 mg.', authorRole: 'adviser', author, createdAt },
    ],
  });

  expect(summary.split('\n\n').slice(0, 3)).toEqual([
    'Starting gabapentin',
    'Corrected by the adviser, 7 January 2027:\nIt is 100 mg.',
    'Advice as first accepted:\nStart at 1000 mg.',
  ]);
});
