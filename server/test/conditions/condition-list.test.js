import { describe, expect, it } from 'vitest';

import { findConditionByCode, listConditions } from '../../src/text/search/condition-list.js';

describe('listConditions', () => {
  const codes = listConditions().map(({ code }) => code);

  it('returns each code once', () => {
    expect(codes).toEqual([...new Set(codes)]);
  });

  it('returns each title once', () => {
    const titles = listConditions().map(({ title }) => title);

    expect(titles).toEqual([...new Set(titles)]);
  });

  it('returns only three- and four-character ICD-10 codes', () => {
    expect(codes.filter((code) => !/^[A-Z]\d{2}(\.\d)?$/.test(code))).toEqual([]);
  });
});

describe('findConditionByCode', () => {
  it('returns the code and title without aliases', () => {
    expect(findConditionByCode('I48')).toEqual({ code: 'I48', title: 'Atrial fibrillation' });
  });

  it('returns undefined for an unknown code', () => {
    expect(findConditionByCode('I48.7')).toBeUndefined();
  });
});
