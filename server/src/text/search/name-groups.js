import { readFileSync } from 'node:fs';
import { listConditions } from './condition-list.js';
import { listMedicineClasses, listMedicines } from './medicine-list.js';

/**
 * @typedef {object} NameGroup The names of one concept.
 * @property {'alias' | 'condition' | 'class' | 'medicine'} kind
 * @property {string[]} names
 * @property {string} term Stored for any of `names`: "#citalopram".
 * @property {string} memberTerm Stored for a member of this class, or for a combination that
 *   contains this medicine: "@ssri".
 * @property {boolean} [hasMembers]
 * @property {NameGroup[]} classes
 * @property {NameGroup[]} components
 */

const ALIASES_FILE = new URL('../../../data/search-aliases.json', import.meta.url);

const membersByClass = new Map(listMedicineClasses().map(({ name }) => [name, []]));
for (const medicine of listMedicines()) {
  medicine.classes.forEach((name) => membersByClass.get(name).push(medicine));
}

/** Returns the classes that hold every member of `className`, and other medicines too. */
function listParentClasses(className) {
  const members = membersByClass.get(className);
  return (members[0]?.classes ?? []).filter(
    (name) =>
      membersByClass.get(name).length > members.length &&
      members.every(({ classes }) => classes.includes(name)),
  );
}

function listRecords() {
  return [
    ...JSON.parse(readFileSync(ALIASES_FILE, 'utf8')).map((names) => ({ kind: 'alias', names })),
    ...listConditions().map(({ title, aliases }) => ({
      kind: 'condition',
      names: [title, ...aliases],
    })),
    ...listMedicineClasses().map(({ name, otherNames }) => ({
      kind: 'class',
      names: [name, ...otherNames],
      classes: listParentClasses(name),
    })),
    ...listMedicines().map(({ name, otherNames, brands, classes, components }) => ({
      kind: 'medicine',
      names: [name, ...otherNames, ...brands],
      classes,
      components,
    })),
  ];
}

/** @returns {NameGroup[]} Records that have the same first name form one group. */
export function buildNameGroups() {
  const groupsByKey = new Map();

  function getGroup(name) {
    const key = name.toLowerCase();
    if (!groupsByKey.has(key)) {
      groupsByKey.set(key, { term: `#${key}`, memberTerm: `@${key}`, names: [] });
    }
    return groupsByKey.get(key);
  }

  for (const { kind, names, classes = [], components = [] } of listRecords()) {
    const group = getGroup(names[0]);
    group.kind = kind;
    group.names.push(...names);
    group.classes = classes.map(getGroup);
    group.components = components.map(getGroup);
    for (const parent of [...group.classes, ...group.components]) {
      parent.hasMembers = true;
    }
  }
  return [...groupsByKey.values()];
}
