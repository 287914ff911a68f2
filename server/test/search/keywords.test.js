import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractKeywords, parseSearchWords } from '../../src/text/search/keywords.js';

describe('extractKeywords', () => {
  it.each([
    ['a compound', 'Co-amoxiclav', ['co', 'amoxiclav', 'coamoxiclav']],
    ['a possessive', 'Sjögren’s', ['sjogren', 'sjogrens']],
    ['a dose', '2.5mg', ['2.5', 'mg', '2.5mg']],
    ['a dose without a leading zero', 'give .5', ['give', '0.5']],
    ['a number after a full stop', 'dose.5', ['dose', '5']],
    ['a range', '2-5', ['2', '5']],
    ['a range over two lines', '2-\n5', ['2', '5']],
    ['a list', 'rash\n- fever -\ncough', ['rash', 'fever', 'cough']],
    ['a power', '10⁹', ['10', '9']],
    ['alternatives', 'digoxin/amiodarone', ['digoxin', 'amiodarone']],
    ['comparisons', 'K<normal and Na>', ['k', 'normal', 'na']],
    ['a Greek letter', 'TNFα', ['tnf', 'alpha', 'tnfalpha']],
    ['a German word', 'Meißner', ['meissner']],
    [
      'clinical short words',
      'ALL, AS, ME, no, not, Down',
      ['all', 'as', 'me', 'no', 'not', 'down'],
    ],
    ['a lettered type', 'hepatitis A', ['hepatitis', 'a']],
    ['stop-words', 'a rash on the arm', ['rash', 'arm']],
  ])('splits %s', (_description, text, expected) => {
    expect(extractKeywords(text)).toEqual(expected);
  });
});

describe('parseSearchWords', () => {
  it('drops stop-words when another word remains', () => {
    expect(parseSearchWords('the rash')).toMatchObject([{ text: 'rash' }]);
  });

  it('keeps stop-words when there is no other word', () => {
    expect(parseSearchWords('the')).toMatchObject([{ text: 'the' }]);
  });

  it('returns no character that a tsquery would need to escape', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (searchText) => {
      const texts = parseSearchWords(searchText).map(({ text }) => text);
      expect(texts.join('')).not.toMatch(/['\\\s]/);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
