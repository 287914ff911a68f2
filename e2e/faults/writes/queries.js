import { createCategory, createMember, QUERY_TEXT } from '../../../test/support/factories';
import { fillFields, pressControls, waitForText } from '../../support/actions';
import { countRows } from '../countRows';

const QUERY_FIELDS = { Title: QUERY_TEXT.title, 'Your query': QUERY_TEXT.body };

export const WRITES = [
  {
    name: 'post a query',
    route: /^POST \/queries$/,
    createData: async () => ({ user: await createMember() }),
    open: (page) => pressControls(page, 'New query'),
    fill: (page) => fillFields(page, QUERY_FIELDS),
    submitName: 'Post query',
    expectSuccess: (page) => waitForText(page, 'Query posted'),
    countResults: () => countRows('queries'),
    draft: QUERY_FIELDS,
    conflicts: [
      {
        name: 'a moderator adds the first category',
        changeData: () => createCategory('Renal'),
        expectOutcome: (page) => waitForText(page, 'Category'),
      },
    ],
  },
];
