import { beforeEach, describe, expect, it } from 'vitest';
import { createRows, getResource } from '../support/lists.js';
import { createReply, createResolvedQuery, requestAcceptance } from '../support/queries.js';
import {
  createReportTarget,
  decideReports,
  eraseTarget,
  listTargetAuditEvents,
  removeTarget,
  REPORT_TARGET_TYPES,
  reportTarget,
} from '../support/reports.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { listTablesContaining } from '../support/stored-text.js';

setUpTestServer();

let wordCount = 0;
let uniqueWord;

beforeEach(() => {
  wordCount += 1;
  uniqueWord = `zqu${'a'.repeat(wordCount)}x`;
});

function buildTextFields(targetType) {
  const text = `The patient ${uniqueWord} attended the clinic today.`;
  return {
    query: { title: text, body: text },
    reply: { body: text },
    hub: { title: text, summary: text, url: `https://example.org/${uniqueWord}` },
  }[targetType];
}

describe.each(REPORT_TARGET_TYPES)('removing targetType %s', (targetType) => {
  let target;

  beforeEach(async () => {
    target = await createReportTarget(targetType, buildTextFields(targetType));
  });

  it('keeps the text without eraseText', async () => {
    await removeTarget(target);

    expect(await listTablesContaining(uniqueWord)).not.toEqual([]);
  });

  it("with eraseText leaves the text in no table, not even a dismissed report's note", async () => {
    await reportTarget(target, { note: uniqueWord });
    await decideReports(target, { decision: 'dismiss' });
    await reportTarget(target, { note: uniqueWord });

    await eraseTarget(target);

    expect(await listTablesContaining(uniqueWord)).toEqual([]);
  });

  it('with eraseText erases content that is already removed', async () => {
    await removeTarget(target);

    await eraseTarget(target);

    expect(await listTablesContaining(uniqueWord)).toEqual([]);
  });

  it('with eraseText writes one audit event, even when it is repeated', async () => {
    await reportTarget(target);

    await eraseTarget(target);
    await eraseTarget(target);

    const actions = (await listTargetAuditEvents(target)).map(({ action }) => action);
    expect(actions).toEqual(['content_erased']);
  });
});

describe('eraseText', () => {
  it.each([
    ['query', () => buildTextFields('query')],
    ['reply', () => ({ adviceBody: buildTextFields('reply').body })],
  ])("erases the Data Bank's copy and keywords of a %s", async (targetType, buildFields) => {
    const resolved = await createResolvedQuery(buildFields());
    const target = { targetType, targetId: resolved[targetType].id };
    await reportTarget(target);

    await eraseTarget(target);

    expect(await listTablesContaining(uniqueWord)).toEqual([]);
  });

  it("keeps the entry's advice when it erases a reply that was not accepted", async () => {
    const { author, content: query } = await createReportTarget('query');
    const [reply, otherReply] = await createRows(2, () => createReply({ query }));
    await requestAcceptance({ author, reply });
    const target = { targetType: 'reply', targetId: otherReply.id };
    await reportTarget(target);

    await eraseTarget(target);

    const entry = await getResource(author, `/databank/${query.id}`);
    expect(entry.adviceBody).toBe(reply.body);
  });

  it("erases a query's condition tags", async () => {
    const target = await createReportTarget('query', { conditionCodes: ['I10'] });
    await reportTarget(target);

    await eraseTarget(target);

    const { rows } = await testServer.pool.query(
      'SELECT condition_tags FROM queries WHERE id = $1',
      [target.targetId],
    );
    expect(rows).toEqual([{ condition_tags: [] }]);
  });

  it('erases the notes on a deleted reply whose reports are already closed', async () => {
    const target = await createReportTarget('reply');
    await reportTarget(target, { note: uniqueWord });
    await requestAs(target.author).delete(target.path).expect(204);
    await decideReports(target, { decision: 'remove' });

    await eraseTarget(target);

    expect(await listTablesContaining(uniqueWord)).toEqual([]);
  });
});
