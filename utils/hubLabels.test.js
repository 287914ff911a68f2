import { getHubItemLabels } from './hubLabels';

test.each([
  ['guideline', 'other', { type: 'Guideline', area: 'Other area' }],
  ['other', 'cardiology', { type: 'Other resource', area: 'Cardiology' }],
  ['other', 'other', { type: 'Other resource' }],
])('labels type %s with therapeuticArea %s', (type, therapeuticArea, expectedLabels) => {
  expect(getHubItemLabels({ type, therapeuticArea })).toEqual(expectedLabels);
});
