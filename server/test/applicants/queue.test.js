import { describe, expect, it } from 'vitest';
import {
  findApplicant,
  listAllApplicants,
  REJECT_REASON,
  requestRejection,
  requestResubmission,
} from '../support/applicants.js';
import { createRows, getIds, listAllItems } from '../support/lists.js';
import { setUpTestServer } from '../support/server.js';
import { createModerator, createUser, deleteAccount } from '../support/users.js';

setUpTestServer();

async function getApplicantWarnings(application) {
  const applicant = await findApplicant(await createUser(application));
  return applicant.warnings;
}

describe('GET /moderation/applicants', () => {
  it('lists applicants oldest first, across pages', async () => {
    const expectedIds = getIds(await createRows(22, createUser));

    const listedIds = getIds(await listAllApplicants());

    expect(listedIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  it('lists only the applicants of the regulator parameter', async () => {
    await createUser({ regulator: 'gmc' });
    const nurse = await createUser({ regulator: 'nmc' });

    const applicants = await listAllItems(await createModerator(), '/moderation/applicants', {
      regulator: 'nmc',
    });

    expect(getIds(applicants)).toContain(nurse.id);
    expect(applicants.filter(({ regulator }) => regulator !== 'nmc')).toEqual([]);
  });

  it('gives a resubmission its earlier rejection', async () => {
    const applicant = await createUser();
    await requestRejection({ applicant });

    await requestResubmission(applicant).expect(200);

    expect(await findApplicant(applicant)).toMatchObject({
      previousRejectReason: REJECT_REASON,
      previouslyRejectedAt: expect.any(String),
    });
  });

  it.each(['verified', 'rejected', 'suspended'])('omits a %s user', async (status) => {
    expect(await findApplicant(await createUser({ status }))).toBeUndefined();
  });

  it.each([
    ['gmc', 'https://www.gmc-uk.org/registrants/4455667'],
    ['nmc', 'https://www.nmc.org.uk/registration/search-the-register/'],
    ['gphc', 'https://www.pharmacyregulation.org/registers'],
    ['hcpc', 'https://www.hcpc-uk.org/check-the-register/'],
    ['other', null],
  ])('links the regulator %s to %s', async (regulator, expectedUrl) => {
    const user = await createUser({ regulator, registrationNumber: '4455667' });

    expect(await findApplicant(user)).toHaveProperty('registerUrl', expectedUrl);
  });
});

describe('applicant warnings', () => {
  it.each([
    ['doctor', 'gmc', '6012345'],
    ['other', 'gmc', 'A8012345'],
    ['nurse', 'nmc', '12A3456E'],
    ['pharmacist', 'gphc', '2012345'],
    ['pharmacist', 'other', '4321'],
    ['allied_health', 'hcpc', 'PH123456'],
    ['allied_health', 'hcpc', 'ODP1234'],
  ])('are empty for %s, %s, %s', async (profession, regulator, registrationNumber) => {
    expect(await getApplicantWarnings({ profession, regulator, registrationNumber })).toEqual([]);
  });

  it.each([
    ['gmc', '601234'],
    ['nmc', '1234567'],
    ['gphc', '20123456'],
    ['hcpc', '123456'],
  ])('flag the format of the %s number %s', async (regulator, registrationNumber) => {
    const application = { profession: 'other', regulator, registrationNumber };

    expect(await getApplicantWarnings(application)).toEqual(['unusual_number_format']);
  });

  it.each([
    ['nurse', 'gmc'],
    ['doctor', 'gphc'],
    ['doctor', 'other'],
  ])('flag the profession %s at the regulator %s', async (profession, regulator) => {
    const warnings = await getApplicantWarnings({ profession, regulator });

    expect(warnings).toEqual(['profession_regulator_mismatch']);
  });

  it.each([
    ['pending', 'gmc'],
    ['verified', 'gmc'],
    ['verified', 'other'],
  ])('flag a number that a %s account holds at the regulator %s', async (status, regulator) => {
    const { registrationNumber } = await createUser({ status, regulator });
    const application = { profession: 'other', regulator, registrationNumber };

    expect(await getApplicantWarnings(application)).toEqual(['duplicate_registration_number']);
  });

  it('flag the number of an account that was deleted while suspended', async () => {
    const { token, registrationNumber } = await createUser({ status: 'suspended' });
    await deleteAccount({ token });

    expect(await getApplicantWarnings({ registrationNumber })).toEqual(['previously_suspended']);
  });
});
