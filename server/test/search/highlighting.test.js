import { describe, expect, it } from 'vitest';
import { createPrefixHighlighter } from '../../src/text/search/highlighting.js';
import { parseSearchWords } from '../../src/text/search/keywords.js';

describe('createPrefixHighlighter', () => {
  it.each([
    ['warf', 'Warfarin, then more warfarin', ['Warf', 'warf']],
    ['warf', '🩺 Warfarin', ['Warf']],
    ['farin', 'Warfarin', []],
    ['coamox', 'Co-amoxiclav rash', ['Co-amox']],
    ['co-amoxiclav', 'Coamoxiclav rash', ['Coamoxiclav']],
    ['co-amoxiclav', 'Co-amoxiclav for a cough', ['Co-amoxiclav']],
    ['amiodarone', 'Digoxin/amiodarone', ['amiodarone']],
    ['sjogrens', 'In Sjögren’s syndrome', ['Sjögren’s']],
    ['sjog', 'In Sjo\u0308gren syndrome', ['Sjo\u0308gren']],
    ['hodgkins', 'Non-Hodgkin’s lymphoma', ['Hodgkin’s']],
    ['rhabdomyolysis', 'In rhabdo-\nmyolysis', ['rhabdo-\nmyolysis']],
    ['beta', 'A β-blocker', ['β']],
    ['2.5mg', 'Ramipril 2.5 mg or 25', ['2.5', 'mg']],
    ['0.5', 'Give .5 mg', ['.5']],
    ['vitamin d', 'Vitamin D dose', ['Vitamin', 'D']],
  ])('for %j in %j marks %j', (searchText, text, expected) => {
    const ranges = createPrefixHighlighter(parseSearchWords(searchText))(text);

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});
