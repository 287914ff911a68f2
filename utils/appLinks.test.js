import { buildAppLink, parseAppLink } from './appLinks';

const targetId = '7f3a9c1e-52b4-4d6a-8e0f-91c2d3e4f5a6';

test.each(['query', 'databank', 'hub'])('a %s link parses back to its target', (targetType) => {
  expect(parseAppLink(buildAppLink({ targetType, targetId }))).toEqual({ targetType, targetId });
});

test.each([
  `CONFERWELL://Queries/${targetId.toUpperCase()}`,
  `conferwell:///queries/${targetId}/`,
  `conferwell://queries/${targetId}?source=mail`,
])('%s opens the query', (url) => {
  expect(parseAppLink(url)).toEqual({ targetType: 'query', targetId });
});

test.each([
  'conferwell://',
  'conferwell://queries/42',
  `conferwell://moderation/${targetId}`,
  `conferwell://queries/${targetId}/accept`,
])('%s has no target', (url) => {
  expect(parseAppLink(url)).toBeUndefined();
});
