import { launchAppAs } from '../support/device';
import {
  createCategory,
  createEntry,
  createModerator,
  createQuery,
  hideEntry,
} from '../support/factories';
import { openEntry } from '../support/flows';
import { expectRows } from '../support/lists';
import { launchModeration } from '../support/moderation';
import { waitUntilIdle } from '../support/network';
import {
  expectControl,
  expectText,
  openTab,
  pressButton,
  pressButtons,
  selectRadio,
  typeText,
} from '../support/screen';

let moderator;

beforeEach(async () => {
  moderator = await createModerator();
});

describe('categories', () => {
  const CATEGORY_NAMES = /^(Cardiology|Renal|Nephrology)$/;
  let cardiology;

  beforeEach(async () => {
    cardiology = await createCategory('Cardiology');
    await createCategory('Renal');
    await launchModeration(moderator);
    await pressButton('Categories');
  });

  async function saveCategoryName(name) {
    await typeText('Name', name);
    await pressButton('Save');
  }

  test('a new category needs an unused name', async () => {
    await pressButton('Add category');
    await saveCategoryName(' renal');

    await expectText('A category already has this name');
  });

  test('a new category is listed last', async () => {
    await pressButton('Add category');
    await saveCategoryName('Nephrology');

    await expectRows(CATEGORY_NAMES, ['Cardiology', 'Renal', 'Nephrology']);
  });

  test('a category can be renamed', async () => {
    await pressButtons('Options for Renal', 'Rename category');

    await saveCategoryName('Nephrology');

    await expectRows(CATEGORY_NAMES, ['Cardiology', 'Nephrology']);
  });

  test('a category can be moved up', async () => {
    await pressButton('Move Renal up');

    await expectRows(CATEGORY_NAMES, ['Renal', 'Cardiology']);
  });

  test('a category in use cannot be deleted', async () => {
    await createQuery({ categoryId: cardiology.id });

    await pressButtons('Options for Cardiology', 'Delete category', 'Delete category');

    await expectText(/so it can’t be deleted/);
    await pressButton('Cancel');
    await expectRows(CATEGORY_NAMES, ['Cardiology', 'Renal']);
  });

  test('an unused category can be deleted', async () => {
    await pressButtons('Options for Renal', 'Delete category', 'Delete category');

    await expectRows(CATEGORY_NAMES, ['Cardiology']);
  });
});

describe('curating the Data Bank', () => {
  test('a changed category shows on the entry and in the list', async () => {
    const entry = await createEntry();
    await createCategory('Cardiology');
    await launchAppAs(moderator);
    await openEntry(entry);
    await waitUntilIdle();

    await pressButtons('Entry options', 'Change category');
    await selectRadio('Cardiology');

    await expectText('Cardiology');
    await pressButton('Back');
    await expectControl('button', /^Warfarin and clarithromycin, Cardiology/);
  });

  test('a hidden entry is removed from the Data Bank', async () => {
    const entry = await createEntry();
    await launchAppAs(moderator);
    await openEntry(entry);

    await pressButtons('Entry options', 'Hide entry', 'Hide entry');

    await expectText(/^No advice yet/);
  });

  test('an unhidden entry returns to the Data Bank', async () => {
    const entry = await createEntry();
    await hideEntry(entry);
    await launchModeration(moderator);

    await pressButtons('Hidden entries', 'Unhide');
    await expectText('Nothing is hidden');

    await pressButtons('Back', 'Back');
    await openTab('Data Bank');
    await expectText(entry.title);
  });
});
