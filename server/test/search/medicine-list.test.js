import { describe, expect, it } from 'vitest';
import { listMedicineClasses, listMedicines } from '../../src/text/search/medicine-list.js';

function listNames(records) {
  return records.map(({ name }) => name);
}

describe('listMedicines', () => {
  it('returns at least 1,000 medicines', () => {
    expect(listMedicines().length).toBeGreaterThanOrEqual(1000);
  });

  it('returns an empty array for each field that the data omits', () => {
    expect(listMedicines()).toContainEqual({
      name: 'sacubitril',
      otherNames: [],
      brands: [],
      classes: [],
      components: [],
    });
  });

  it('gives each name and brand to one medicine or class', () => {
    const sortedNames = [...listMedicines(), ...listMedicineClasses()]
      .flatMap(({ name, otherNames, brands = [] }) => [name, ...otherNames, ...brands])
      .map((name) => name.toLowerCase())
      .sort();

    expect(sortedNames.filter((name, index) => name === sortedNames[index + 1])).toEqual([]);
  });

  it('lists every component as a single substance', () => {
    const substanceNames = new Set(
      listNames(listMedicines().filter(({ components }) => components.length === 0)),
    );
    const componentNames = listMedicines().flatMap(({ components }) => components);

    expect(componentNames.filter((name) => !substanceNames.has(name))).toEqual([]);
  });

  it('uses exactly the classes of listMedicineClasses', () => {
    const usedClassNames = new Set(listMedicines().flatMap(({ classes }) => classes));

    expect(usedClassNames).toEqual(new Set(listNames(listMedicineClasses())));
  });
});
