import { DURATIONS } from '../../constants/durations';
import { createCacheClient } from '../cache/cacheClient';
import { isListOutdated } from './outdatedLists';
import { storeThreadPage } from './postPages';
import { getCompleteRevision, getPostKey, listSupersededRecords } from './postRecords';
import {
  erasePost,
  getPost,
  getPostRecords,
  startRead,
  storePost,
  storePosts,
  storeTitles,
  updatePost,
} from './postStore';

const TARGET = { targetType: 'query', targetId: 'query-id' };

let cacheClient;

function storeQuery(fields, read) {
  storePosts(
    cacheClient,
    [{ ...TARGET, target: { id: TARGET.targetId, body: 'Text', ...fields } }],
    read,
  );
}

function getRecord() {
  return getPostRecords(cacheClient)[getPostKey(TARGET)];
}

beforeEach(() => {
  cacheClient = createCacheClient(DURATIONS);
});

test('a later response with a lower revision does not replace a post', () => {
  storeQuery({ body: '5 mg/kg', revision: 2 });

  storeQuery({ body: '50 mg/kg', revision: 1 });

  expect(getPost(cacheClient, TARGET).body).toBe('5 mg/kg');
});

test.each([
  [undefined, undefined],
  [undefined, 1],
  [1, undefined],
])(
  'a post with revision %s is replaced by a later read with revision %s',
  (storedRevision, revision) => {
    storeQuery({ body: '50 mg/kg', revision: storedRevision });

    storeQuery({ body: '5 mg/kg', revision });

    expect(getPost(cacheClient, TARGET).body).toBe('5 mg/kg');
  },
);

test('a response to a request that started before an erasure does not restore the post', () => {
  const read = startRead(cacheClient);
  erasePost(cacheClient, TARGET);

  storeQuery({ revision: 1 }, read);

  expect(getPost(cacheClient, TARGET)).toBeNull();
});

test('a response to a request that started before updatePost does not revert it', () => {
  storeQuery({ revision: 1, isBookmarked: false });
  const read = startRead(cacheClient);
  updatePost(cacheClient, TARGET, { isBookmarked: true });

  storeQuery({ revision: 1, isBookmarked: false }, read);

  expect(getPost(cacheClient, TARGET).isBookmarked).toBe(true);
});

test('erasing a query erases its entry', () => {
  storePost(cacheClient, 'databank', { id: TARGET.targetId, adviceBody: 'Text' });

  erasePost(cacheClient, TARGET);

  expect(getPost(cacheClient, { ...TARGET, targetType: 'databank' })).toBeNull();
});

test('a newer list row leaves the revision of the detail fields to synchronize', () => {
  storeQuery({ revision: 1, isBookmarked: true });

  storeQuery({ revision: 2 });

  expect(getCompleteRevision(getRecord())).toBe(1);
});

test("a notification's title does not replace the title of a stored post", () => {
  storeQuery({ title: 'Stored title', revision: 1 });

  storeTitles(cacheClient, [{ ...TARGET, title: 'Newer title' }], startRead(cacheClient));

  expect(getRecord().title).toBe('Stored title');
});

test('a detail replaces older detail fields after a later list row with the same revision', () => {
  storeQuery({ revision: 1, isBookmarked: true, adviceStatus: 'current' });
  const read = startRead(cacheClient);
  storeQuery({ revision: 2 });

  storeQuery({ revision: 2, isBookmarked: true, adviceStatus: 'withdrawn' }, read);

  expect(getPost(cacheClient, TARGET).adviceStatus).toBe('withdrawn');
});

test('the response to a write does not restore an erased post', () => {
  erasePost(cacheClient, TARGET);

  storePost(cacheClient, 'query', { id: TARGET.targetId, body: 'Text', revision: 2 });

  expect(getPost(cacheClient, TARGET)).toBeNull();
});

test('erasing an entry supersedes its query', () => {
  storeQuery({ revision: 1, isBookmarked: false, isEntryAvailable: true });
  const previousRecords = getPostRecords(cacheClient);

  erasePost(cacheClient, { ...TARGET, targetType: 'databank' });

  expect(listSupersededRecords(getPostRecords(cacheClient), previousRecords)).toEqual([
    getRecord(),
  ]);
});

test('a newer entry outdates the replies of its query', () => {
  storeQuery({ revision: 1 });
  const read = startRead(cacheClient);
  const page = storeThreadPage(cacheClient, {
    page: { items: [] },
    read,
    queryId: TARGET.targetId,
  });

  storePost(cacheClient, 'databank', { id: TARGET.targetId, revision: 2 });

  expect(isListOutdated(cacheClient, page)).toBe(true);
});
