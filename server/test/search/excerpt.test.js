import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildExcerpt } from '../../src/text/search/excerpt.js';

describe('buildExcerpt', () => {
  it('returns a short text on one line', () => {
    expect(buildExcerpt('Stop it.\nRecheck.', []).text).toBe('Stop it. Recheck.');
  });

  it('ends a long text at a word boundary, with an ellipsis', () => {
    expect(buildExcerpt('warfarin '.repeat(50), []).text).toMatch(/^(warfarin ){12}warfarin…$/);
  });

  it('replaces trailing punctuation with the ellipsis', () => {
    expect(buildExcerpt('Recheck. '.repeat(50), []).text).toMatch(/ Recheck…$/);
  });

  it('does not split a surrogate pair', () => {
    expect(buildExcerpt(`x${'🩺'.repeat(200)}`, []).text.isWellFormed()).toBe(true);
  });

  it('holds the first match, wherever it is in the text', () => {
    const contexts = fc.string({
      unit: fc.constantFrom('x', 'dose', ' ', '\n', '🩺'),
      size: 'large',
    });

    const property = fc.property(contexts, contexts, (prefix, suffix) => {
      const match = { start: prefix.length, end: prefix.length + 'warfarin'.length };
      const { text, ranges } = buildExcerpt(`${prefix}warfarin${suffix}`, [match]);
      expect(text.slice(ranges[0].start, ranges[0].end)).toBe('warfarin');
    });

    fc.assert(property, { seed: 1 });
  });
});
