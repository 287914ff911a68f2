import { sortNotices } from './noticeOrder';

test('a withdrawal precedes later corrections, which stay newest first', () => {
  const notices = [
    { id: 3, kind: 'correction' },
    { id: 2, kind: 'correction' },
    { id: 1, kind: 'withdrawn' },
  ];

  expect(sortNotices(notices).map(({ id }) => id)).toEqual([1, 3, 2]);
});
