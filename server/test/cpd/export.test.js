import { beforeAll, describe, expect, it } from 'vitest';
import { executeStatement, sql } from '../../src/db/statements.js';
import { createCpdRecord, createNurse, readExportedPages } from '../support/cpd.js';
import { expectError } from '../support/errors.js';
import { createResolvedQuery } from '../support/queries.js';
import { requestAs, setUpTestServer, testServer } from '../support/server.js';
import { createUser, createVerifiedUser } from '../support/users.js';

setUpTestServer();

const SYMBOL_TEXT = 'eGFR ≥ 30, 50 µg, β-blocker, K <5 & <b>10⁹/L</b> → ♀ ⚠';
const LONG_WORD = 'x'.repeat(300);
const NUMBERED_LINES = Array.from({ length: 70 }, (_value, index) => `Point ${index}.`);

describe('the exported PDF', () => {
  let thread;
  let pages;
  let text;

  beforeAll(async () => {
    const adviser = await createNurse({
      name: 'Siân Łukasz-Nguyễn',
      registrationNumber: '99A1234E',
    });
    const author = await createVerifiedUser({ name: 'Quentin Marsh' });
    thread = await createResolvedQuery({ author, adviser, title: 'Compression for an ulcer' });
    await createCpdRecord(adviser, {
      targetType: 'query',
      targetId: thread.query.id,
      title: thread.query.title,
      learning: SYMBOL_TEXT,
      benefit: 'Earlier referrals 漢',
      codeTheme: 'preserve_safety',
    });
    await createCpdRecord(adviser, {
      activityDate: '2025-12-31',
      durationMinutes: 45,
      isParticipatory: false,
      learning: NUMBERED_LINES.join('\n'),
      benefit: LONG_WORD,
    });
    await createCpdRecord(adviser, { title: 'Outside the range', activityDate: '2024-12-31' });

    pages = await readExportedPages(adviser, { from: '2025-01-01', to: '2025-12-31' });
    text = pages.join(' ');
  });

  it.each([
    'Name Siân Łukasz-Nguyễn',
    'Regulator Nursing and Midwifery Council (NMC)',
    'Registration number 99A1234E',
    'Period 1 January 2025 to 31 December 2025',
    'Total hours Participatory hours Records 1.25 0.5 2',
    'self-recorded',
    'Topic 1 Compression for an ulcer',
    'Date Method Hours Participatory hours 1 June 2025 Case discussion 0.5 (30 min) 0.5',
    'Relevance to practice Earlier referrals',
    'Part of the Code Preserve safety',
    'Evidence Replied to the query on',
  ])('contains "%s"', (expectedText) => {
    expect(text).toContain(expectedText);
  });

  it('prints symbols and markup as typed', () => {
    // PDF.js normalizes the micro sign to the Greek letter.
    expect(text.normalize('NFKC')).toContain(SYMBOL_TEXT.normalize('NFKC'));
  });

  it('prints and explains the code point of a character that no font has', () => {
    expect(text).toMatch(/appears as its Unicode number.*Earlier referrals \[U\+6F22\]/);
  });

  it('continues a long record on the next page', () => {
    expect(text.match(/Point \d+\./g)).toEqual(NUMBERED_LINES);
  });

  it('wraps a word that is wider than the page', () => {
    expect(text.replaceAll(' ', '')).toContain(LONG_WORD);
  });

  it('numbers every page', () => {
    expect(pages.map((page) => page.match(/Page \d+ of \d+/)[0])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('omits a record outside the range', () => {
    expect(text).not.toContain('Outside the range');
  });

  it("omits the other member's name and the thread's text", () => {
    const privateTexts = [thread.author.name, thread.query.body, thread.reply.body];

    expect(privateTexts.filter((privateText) => text.includes(privateText))).toEqual([]);
  });
});

describe('GET /cpd-records/export', () => {
  it('returns a PDF when status is suspended', async () => {
    const [page] = await readExportedPages(await createUser({ status: 'suspended' }));

    expect(page).toContain('No records in this period.');
  });

  it('returns 400 for a range with 1,001 records', async () => {
    const user = await createVerifiedUser();
    await executeStatement(
      testServer.pool,
      sql`INSERT INTO cpd_records
            (id, user_id, title, activity_date, duration_minutes, is_participatory, learning)
          SELECT gen_random_uuid(), ${user.id}, 'Title', '2025-06-01', 30, true, 'Learning'
          FROM generate_series(1, 1001)`,
    );

    expectError(await requestAs(user).get('/cpd-records/export'), 400, 'range_too_large');
  });
});
