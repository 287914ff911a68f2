import { randomInt, randomUUID } from 'node:crypto';
import { executeSql } from './database';
import { sendRequest } from './workerServer';

export const PASSWORD = 'kettle harbour lantern';
const PASSWORD_HASH =
  '$argon2id$v=19$m=19456,t=2,p=1$pOAeTm+890bKktnvvVPbxQ$i1/PM8gUHiJRyquDWBUQK7q07lHnwZYTOLUjM1vNVdM';

export function buildRegistration(fields) {
  const registrationNumber = String(randomInt(1_000_000, 10_000_000));
  return {
    name: 'Amara Okafor',
    email: `clinician${registrationNumber}@example.org`,
    password: PASSWORD,
    profession: 'doctor',
    regulator: 'gmc',
    registrationNumber,
    careSetting: 'primary',
    specialty: 'General practice',
    disclaimerAccepted: true,
    ...fields,
  };
}

export async function createApplicant(fields) {
  const { token, user } = await sendRequest(null, 'POST /auth/register', buildRegistration(fields));
  return { ...user, token };
}

// The API would run Argon2id twice, and add a mail, a moderator, a notification and an audit event.
async function createVerifiedUser(role, fields) {
  const token = randomUUID();
  const registration = buildRegistration(fields);
  await executeSql(
    `WITH inserted_user AS (
       INSERT INTO users (
         name, verified_name, email, profession, regulator, registration_number, care_setting,
         specialty, role, password_hash, status, email_confirmed, registration_checked_at
       )
       SELECT name, name, email, profession, regulator, "registrationNumber", "careSetting",
         specialty, $2, $3, 'verified', coalesce("emailConfirmed", true), now()
       FROM json_to_record($1) AS registration (
         name text, email text, profession profession, regulator regulator,
         "registrationNumber" text, "careSetting" care_setting, specialty text,
         "emailConfirmed" boolean
       )
       RETURNING id
     )
     INSERT INTO sessions (user_id, token_hash) SELECT id, sha256($4) FROM inserted_user`,
    [JSON.stringify(registration), role, PASSWORD_HASH, token],
  );
  return { ...(await sendRequest({ token }, 'GET /me')), token };
}

export function createMember(fields) {
  return createVerifiedUser('member', fields);
}

export function createPharmacist() {
  return createMember({
    name: 'Ben Carter',
    profession: 'pharmacist',
    regulator: 'gphc',
    specialty: 'Anticoagulation',
  });
}

export function createModerator() {
  return createVerifiedUser('moderator', { name: 'Morag Stewart' });
}

export async function createCategory(name) {
  return sendRequest(await createModerator(), 'POST /categories', { name });
}

export const QUERY_TEXT = {
  title: 'Warfarin and clarithromycin',
  body: 'How soon should the INR be checked after starting the antibiotic?',
};

export async function createQuery({ author, ...fields } = {}) {
  return sendRequest(author ?? (await createMember({ name: 'Quentin Ash' })), 'POST /queries', {
    ...QUERY_TEXT,
    careSetting: 'primary',
    ...fields,
  });
}

export async function listQueryTitles(user) {
  const { items } = await sendRequest(user, 'GET /queries');
  return items.map(({ title }) => title);
}

export const REPLY_BODY = 'Check the INR on day three, and again after the course.';

export async function createReply({ query, author, body = REPLY_BODY }) {
  const route = `POST /queries/${query.id}/replies`;
  return sendRequest(author ?? (await createPharmacist()), route, { body });
}

export function acceptReply({ reply, queryAuthor }) {
  return sendRequest(queryAuthor, `POST /queries/${reply.queryId}/accept`, {
    replyId: reply.id,
    replyVersion: reply.version,
  });
}

export async function createEntry({ author, adviser, adviceBody, ...queryFields } = {}) {
  const queryAuthor = author ?? (await createMember({ name: 'Quentin Ash' }));
  const query = await createQuery({ author: queryAuthor, ...queryFields });
  const reply = await createReply({ query, author: adviser, body: adviceBody });
  await acceptReply({ reply, queryAuthor });
  return sendRequest(queryAuthor, `GET /databank/${query.id}`);
}

export function createNotice({ entry, author, kind = 'correction', body }) {
  return sendRequest(author, `POST /databank/${entry.id}/notices`, { kind, body });
}

export async function hideEntry(entry) {
  return sendRequest(await createModerator(), `PATCH /databank/${entry.id}`, { hidden: true });
}

export async function createHubItem({ author, ...fields } = {}) {
  return sendRequest(author ?? (await createMember({ name: 'Hana Petrov' })), 'POST /hub', {
    title: 'Managing atrial fibrillation',
    type: 'guideline',
    therapeuticArea: 'cardiology',
    summary: 'Covers stroke risk, bleeding risk and rate control.',
    ...fields,
  });
}

export function createBookmark({ user, targetType, target }) {
  return sendRequest(user, 'POST /bookmarks', { targetType, targetId: target.id });
}

export async function createReport({ reporter, targetType, targetId, ...fields }) {
  return sendRequest(reporter ?? (await createMember({ name: 'Rhys Evans' })), 'POST /reports', {
    targetType,
    targetId,
    reason: 'unsafe_advice',
    ...fields,
  });
}

export function createReports(reportCount, fields) {
  return Promise.all(Array.from({ length: reportCount }, () => createReport(fields)));
}

/** Reports the target, then removes it as a moderator. */
export async function removeContent({ targetType, targetId, reporter }) {
  await createReport({ targetType, targetId, reporter });
  const route = `POST /moderation/reports/${targetType}/${targetId}/remove`;
  await sendRequest(await createModerator(), route, {});
}

export async function eraseContent({ targetType, targetId }) {
  const route = `POST /moderation/reports/${targetType}/${targetId}/remove`;
  await sendRequest(await createModerator(), route, { eraseText: true });
}

/** @param {'approve' | 'reject'} decision */
export async function decideApplication({ id, applicationVersion }, decision, fields) {
  const route = `POST /moderation/applicants/${id}/${decision}`;
  await sendRequest(await createModerator(), route, { applicationVersion, ...fields });
}

export async function suspendUser(user, reason = 'Repeated advertising') {
  await sendRequest(await createModerator(), `POST /moderation/users/${user.id}/suspend`, {
    reason,
  });
}

/** Calls `createRow` with 1 to `rowCount`, one at a time, so that creation times follow the numbers. */
export async function createSequence(rowCount, createRow) {
  const rows = [];
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1) {
    rows.push(await createRow(rowNumber));
  }
  return rows;
}
