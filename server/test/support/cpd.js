import { extractText } from 'unpdf';
import { requestAs } from './server.js';
import { createVerifiedUser } from './users.js';

let nurseCount = 0;

export function createNurse(overrides) {
  nurseCount += 1;
  const registrationNumber = `99Z${String(nurseCount).padStart(4, '0')}E`;
  return createVerifiedUser({
    profession: 'nurse',
    regulator: 'nmc',
    registrationNumber,
    ...overrides,
  });
}

export function requestCpdRecord(user, overrides) {
  return requestAs(user)
    .post('/cpd-records')
    .send({
      title: 'Wound care study day',
      activityDate: '2025-06-01',
      durationMinutes: 30,
      isParticipatory: true,
      learning: 'When to ask for toe pressures.',
      ...overrides,
    });
}

export async function createCpdRecord(user, overrides) {
  const response = await requestCpdRecord(user, overrides).expect(201);
  return response.body;
}

/** Returns the text of each page of the user's PDF, with its whitespace collapsed. */
export async function readExportedPages(user, params = {}) {
  const response = await requestAs(user)
    .get('/cpd-records/export')
    .query(params)
    .expect(200)
    .expect('content-type', 'application/pdf');
  const { text: pageTexts } = await extractText(new Uint8Array(response.body));
  return pageTexts.map((text) => text.replaceAll(/\s+/g, ' '));
}
