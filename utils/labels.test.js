import { describeEndorsements } from './labels';

test.each([
  [{ nurse: 1 }, '1 nurse agrees'],
  [{ pharmacist: 3, doctor: 1 }, '3 pharmacists and 1 doctor agree'],
  [{ doctor: 2, nurse: 1, other: 1 }, '2 doctors, 1 nurse and 1 other professional agree'],
])('endorsements of %j read "%s"', (countByProfession, expectedText) => {
  const endorsements = Object.entries(countByProfession).map(([profession, count]) => ({
    profession,
    count,
  }));
  const endorsementCount = endorsements.reduce((total, { count }) => total + count, 0);

  expect(describeEndorsements({ endorsements, endorsementCount })).toBe(expectedText);
});
