import { describe, expect, it } from 'vitest';
import { UNAVAILABLE_ENTRY_CASES } from '../support/databank.js';
import { createCategory, createResolvedQuery } from '../support/queries.js';
import { createReportTarget, REPORT_TARGET_TYPES, requestTextEdit } from '../support/reports.js';
import { requestAs, setUpTestServer } from '../support/server.js';
import { openObserverSocket } from '../support/sockets.js';

setUpTestServer();

async function openWatchingSocket(queryIds) {
  const client = await openObserverSocket();
  await client.watchQueries(queryIds);
  return client;
}

describe('post.changed', () => {
  it("reaches only the query's watchers when a reply is edited", async () => {
    const [otherReply, watchedReply] = [
      await createReportTarget('reply'),
      await createReportTarget('reply'),
    ];
    const postId = watchedReply.content.queryId;
    const client = await openWatchingSocket([postId]);

    await requestTextEdit(otherReply, 'Repeat them in a month.');
    await requestTextEdit(watchedReply, 'Repeat them in a month.');

    expect(await client.waitForFrames('post.changed')).toEqual([{ postId }]);
  });

  it.each(REPORT_TARGET_TYPES)('reaches every socket when a %s is deleted', async (targetType) => {
    const { author, path, content } = await createReportTarget(targetType);
    const client = await openWatchingSocket([]);

    await requestAs(author).delete(path).expect(204);

    expect(await client.waitForFrames('post.changed')).toEqual([
      { postId: content.queryId ?? content.id },
    ]);
  });

  it.each(UNAVAILABLE_ENTRY_CASES)(
    'reaches every socket when %s',
    async (_name, makeUnavailable) => {
      const { reply } = await createResolvedQuery();
      const client = await openWatchingSocket([]);

      await makeUnavailable(reply);

      expect(await client.waitForFrames('post.changed')).toContainEqual({ postId: reply.queryId });
    },
  );
});

describe('categories.changed', () => {
  it('reaches every socket when a category is created', async () => {
    const client = await openWatchingSocket([]);

    await createCategory();

    expect(await client.waitForFrames('categories.changed')).toEqual([{}]);
  });
});
