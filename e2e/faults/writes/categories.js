import { expect } from '@playwright/test';
import { createCategory, createModerator, createQuery } from '../../../test/support/factories';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import {
  createAuditCounter,
  createNoDecisionAssertion,
  openModeration,
  sendAsOtherModerator,
} from '../moderationSteps';
import { expectFieldValues } from '../steps';

const NAME_FIELDS = { Name: 'Nephrology' };

async function createCategoryData() {
  await createCategory('Cardiology');
  return { user: await createModerator(), category: await createCategory('Renal') };
}

function deleteCategory({ category }) {
  return sendAsOtherModerator(`DELETE /categories/${category.id}`);
}

function expectCategoryNames(page, expectedNames) {
  const names = page.getByText(/^(Cardiology|Renal|Respiratory)$/).filter({ visible: true });
  return expect(names).toHaveText(expectedNames);
}

const DUPLICATE_NAME_CONFLICT = {
  name: 'another moderator takes the name',
  changeData: () => createCategory(NAME_FIELDS.Name),
  async expectOutcome(page) {
    await waitForText(page, 'A category already has this name');
    await expectFieldValues(page, NAME_FIELDS);
  },
};

export const WRITES = [
  {
    name: 'add a category',
    route: /^POST \/categories$/,
    createData: createCategoryData,
    open: (page) => openModeration(page, 'Categories'),
    async fill(page) {
      await pressControls(page, 'Add category');
      await fillFields(page, NAME_FIELDS);
    },
    submitName: 'Save',
    offlineControlName: 'Add category',
    expectSuccess: (page) => waitForText(page, 'Category saved'),
    countResults: createAuditCounter('category_created'),
    conflicts: [DUPLICATE_NAME_CONFLICT],
  },
  {
    name: 'rename a category',
    route: /^PATCH \/categories\//,
    createData: createCategoryData,
    open: (page) => openModeration(page, 'Categories', 'Options for Renal'),
    async fill(page) {
      await pressControls(page, 'Rename category');
      await fillFields(page, NAME_FIELDS);
    },
    submitName: 'Save',
    offlineControlName: 'Rename category',
    expectSuccess: (page) => waitForText(page, 'Category saved'),
    countResults: createAuditCounter('category_updated'),
    conflicts: [
      DUPLICATE_NAME_CONFLICT,
      {
        name: 'another moderator deletes it',
        changeData: deleteCategory,
        async expectOutcome(page) {
          await waitForText(page, 'This is no longer available.');
          await expectFieldValues(page, NAME_FIELDS);
          await expectCategoryNames(page, ['Cardiology']);
        },
      },
    ],
  },
  {
    name: 'delete a category',
    route: /^DELETE \/categories\//,
    createData: createCategoryData,
    open: (page) => openModeration(page, 'Categories', 'Options for Renal'),
    fill: (page) => pressControls(page, 'Delete category'),
    submitName: 'Delete category',
    expectSuccess: (page) => waitForText(page, 'Category deleted'),
    countResults: createAuditCounter('category_deleted'),
    conflicts: [
      {
        name: 'a member posts a query in it',
        changeData: ({ category }) => createQuery({ categoryId: category.id }),
        expectOutcome: createNoDecisionAssertion('use this category, so it can’t be deleted'),
      },
      {
        name: 'another moderator deletes it',
        changeData: deleteCategory,
        async expectOutcome(page) {
          await waitForText(page, 'This is no longer available.');
          await expectCategoryNames(page, ['Cardiology']);
        },
      },
    ],
  },
  {
    name: 'reorder the categories',
    route: /^PUT \/moderation\/category-order$/,
    createData: createCategoryData,
    open: (page) => openModeration(page, 'Categories'),
    submitName: 'Move Renal up',
    expectSuccess: (page) => expectCategoryNames(page, ['Renal', 'Cardiology']),
    async expectSuccessAfterLeaving(page) {
      await openModeration(page, 'Categories');
      await expectCategoryNames(page, ['Renal', 'Cardiology']);
    },
    countResults: createAuditCounter('category_updated'),
    conflicts: [
      {
        name: 'another moderator adds one',
        changeData: () => createCategory('Respiratory'),
        async expectOutcome(page) {
          await waitForText(page, 'This changed while you were reading it.');
          await expectCategoryNames(page, ['Cardiology', 'Renal', 'Respiratory']);
        },
      },
    ],
  },
];
