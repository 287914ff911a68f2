import { readdirSync, readFileSync } from 'node:fs';

const CHAPTER_DIRECTORY = new URL('../../../data/medicines/', import.meta.url);
const CLASSES_FILE = new URL('../../../data/medicine-classes.json', import.meta.url);

/** The data files omit empty arrays; `defaults` supplies them. */
function readRecords(fileUrl, defaults) {
  return JSON.parse(readFileSync(fileUrl, 'utf8')).map((record) => ({ ...defaults, ...record }));
}

const medicines = readdirSync(CHAPTER_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .sort()
  .flatMap((fileName) =>
    readRecords(new URL(fileName, CHAPTER_DIRECTORY), {
      otherNames: [],
      brands: [],
      classes: [],
      components: [],
    }),
  );

const medicineClasses = readRecords(CLASSES_FILE, { otherNames: [] });

/**
 * Returns the model-labelled list, which is for search only. Each item of `classes` is the name of
 * a medicine class, and each item of `components` is the name of another medicine.
 *
 * @returns {{
 *   name: string, otherNames: string[], brands: string[], classes: string[], components: string[]
 * }[]}
 */
export function listMedicines() {
  return medicines;
}

/** @returns {{ name: string, otherNames: string[] }[]} */
export function listMedicineClasses() {
  return medicineClasses;
}
