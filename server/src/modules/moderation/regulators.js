/**
 * Each regulator's usual number format, professions and public register. Every regulator also
 * registers professions that the app calls `other`, such as midwives and physician associates.
 */
export const REGULATORS = {
  gmc: {
    numberPattern: /^(\d{7}|A\d{6,7})$/,
    professions: ['doctor', 'other'],
    registerUrlTemplate: 'https://www.gmc-uk.org/registrants/{number}',
  },
  nmc: {
    numberPattern: /^\d{2}[A-Z]\d{4}[A-Z]$/,
    professions: ['nurse', 'other'],
    registerUrlTemplate: 'https://www.nmc.org.uk/registration/search-the-register/',
  },
  gphc: {
    numberPattern: /^\d{7}$/,
    professions: ['pharmacist', 'other'],
    registerUrlTemplate: 'https://www.pharmacyregulation.org/registers',
  },
  hcpc: {
    numberPattern: /^[A-Z]{2,3}\d{1,6}$/,
    professions: ['allied_health', 'other'],
    registerUrlTemplate: 'https://www.hcpc-uk.org/check-the-register/',
  },
  // Covers, among others, the registers of osteopaths and of Northern Ireland's pharmacists.
  other: {
    numberPattern: null,
    professions: ['pharmacist', 'allied_health', 'other'],
    registerUrlTemplate: null,
  },
};

export function buildRegisterUrl({ regulator, registrationNumber }) {
  return REGULATORS[regulator].registerUrlTemplate?.replace('{number}', registrationNumber) ?? null;
}
