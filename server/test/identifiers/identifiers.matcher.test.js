import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findIdentifiers } from '../../src/modules/identifiers/identifiers.matcher.js';

// All fragments are invented and model-labelled.
const BLOCKED_TEXTS = {
  nhs_number: [
    '4857773456',
    '485 777 3456',
    '485-777-3456',
    '485 777-3456',
    '485.777.3456',
    '485 – 777 – 3456',
    '485  777\t3456',
    '485 777\r\n3456',
    '485\u00a0777\u00a03456',
    '485\u2011777\u22123456',
    '48577\u200b73456',
    '485\u00ad777\u20603456',
    '４８５７７７３４５６',
    'NHS no:4857773456.',
    'NHS no.4857773456',
    'nhs4857773456',
    'bed 4 485 777 3456',
    '485 777 3456 unit 3',
    'NHS number is 48 57 77 34 56',
    'NHS 485/777/3456',
    'nhs no 485777345',
    'CHI 010101 1113',
    'https://records.example.org/patient/4857773456',
    'https://records.example.org/view?nhs=4857773456',
    'doi:10.1182/blood.2019000944 4857773456',
  ],
  date_of_birth: [
    'DOB 03/04/1961',
    'date of birth: 3 April 1961',
    'D.O.B. 3.4.61',
    'd/o/b 03-Apr-61',
    'dob:1961-04-03',
    'DoB 030461',
    'DOB03041961',
    'DOB – 03 04 1961',
    'Date of Birth\n03/04/1961',
    'her date of birth is April 3rd, 1961',
    'born on the 3rd of April 1961',
    'born 3/4/61',
    'birthdate 3 Sept 1961',
    '03/04/1961 (DOB)',
    'ＤＯＢ ０３／０４／１９６１',
  ],
  hospital_number: [
    'Hospital number RX1234567',
    'hosp no 1234567',
    'Hosp. No.: rx 1234567',
    'MRN: 00123456',
    'mrn#123456',
    'MRN123456',
    'unit no. K123456',
    'patient ID is 123-456-78',
    'casenote number RJ1-234567',
    'hospital № 1234567',
  ],
  national_insurance_number: [
    'NI number AB 12 34 56 C',
    'AB123456C',
    'ab123456c',
    'ab 12 34 56 c',
    'AB-12-34-56-C',
    'NINO: QQ123456C',
    'national insurance no. ab123456',
  ],
};

const WARNED_TEXTS = {
  person_name: [
    'Mrs Hargreaves attended with her daughter',
    'mrs hargreaves attended',
    'MRS HARGREAVES',
    'Mr. J. O’Neill',
    'Mr.Smith',
    'Ms Ng',
    'Miss Żak',
    'I saw mr smith today',
    'Pt name: john smith',
    'Patient’s name - Edith',
    'Name: Edith Hargreaves',
    'SURNAME: HARGREAVES',
    'a lady called Edith',
    'her name is Edith',
  ],
  postcode: [
    'lives at LS1 4AP',
    'ls1 4ap',
    'LS14AP',
    'SW1A\u00a01AA',
    'M1 1AE',
    'LS1 2ND',
    'B12 8AS',
  ],
  street_address: [
    '14 Acacia Avenue',
    '14 acacia avenue',
    '221b Baker St',
    'Flat 2, 10 Old Mill Lane',
    '7 Orchard Close',
    'lives at 7 orchard close',
    '9 HIGH STREET',
  ],
  phone_number: [
    'call 07700 900123',
    'call +44 7700 900123',
    '07700900123',
    '+447700900123',
    '+44 7700900123',
    '+44 (0)113 496 0000',
    '0044 113 496 0000',
    '(0113) 496 0000',
    '020-7946-0000',
    'tel.07700 900 123',
    '+353 20 912 3456',
  ],
  email_address: [
    'write to someone@example.org',
    'First.Last+gp@Mail.Example.co.uk',
    'someone＠example.org',
  ],
};

const ALLOWED_TEXTS = {
  citations: [
    'doi:10.1182/blood.2019000944',
    'https://doi.org/10.1073/pnas.1516684112',
    'https://doi.org/10.1073%2Fpnas.1516684112',
    'PMID 27251909',
    'SNOMED 1240751000000100',
    'SNOMED CT 1119302008',
    'ISBN 9780306406157',
    'ISBN 0306406152',
    'NCT03036124',
    'EudraCT 2020-001113-21',
    'Lancet 2020;395:1054-1062',
    'https://www.nice.org.uk/guidance/ng1/evidence/full-guideline-pdf-4787285152',
    'https://www.sciencedirect.com/science/article/pii/S0140673620301835',
  ],
  'results and doses': [
    'Na 140, Hb 135, ferritin 1200',
    'BP 145/92, HR 110, eGFR <30, K+ >5.5',
    'B12 1mg IM, then B12 2nd dose',
    'B12 2ND DOSE',
    'titrate 250-500-1000 mg',
    'ALT 120/340/1200',
    'p = 0.0000123456',
    'doses at 0700 1400 2200',
    'at 10 14 18 a day',
    'insulin@22.00hrs',
    'T2 N1 M0, L4 5th nerve root',
    'CO2 4hr later',
  ],
  'clinical prose': [
    '',
    '72-year-old woman, seen on 12/03/2026 at 14:30',
    'nifedipine MR Tablets; known MS Patient',
    'gliclazide mr caused a hypo',
    "Crohn's disease and Parkinson's disease",
    'born at 32+4 weeks',
    'born in 1961',
    'check name and DOB before each dose',
    'in hospital no 2 doses were missed',
    "Mrs X and Mr A's wife",
    'mRS score of 3',
    'Near Miss Reporting',
    "don't miss Addison's",
    'brand name: Eliquis',
    'Patient name: withheld',
    'the patient called NHS 111',
    '3 previous road traffic collisions',
    'needs 2 weeks close monitoring',
    'takes 2 Boots St John’s wort tablets',
  ],
};

describe.each([
  ['blocked', BLOCKED_TEXTS],
  ['warned', WARNED_TEXTS],
])('findIdentifiers at level %s', (level, textsByKind) => {
  describe.each(Object.entries(textsByKind))('%s', (kind, texts) => {
    it.each(texts)('matches %j', (text) => {
      expect(findIdentifiers(text)).toMatchObject([{ kind, level }]);
    });
  });
});

describe.each(Object.entries(ALLOWED_TEXTS))('findIdentifiers on %s', (_group, texts) => {
  it.each(texts)('returns no match for %j', (text) => {
    expect(findIdentifiers(text)).toEqual([]);
  });
});

describe('findIdentifiers', () => {
  it('returns one match for each rule, blocked kinds first', () => {
    const text = 'Mrs Edith Hargreaves (485 777 3456) and Mr Jones (485 777 3457) of ls1 4ap';

    expect(findIdentifiers(text)).toEqual([
      { kind: 'nhs_number', level: 'blocked', matchedText: '485 777 3456' },
      { kind: 'person_name', level: 'warned', matchedText: 'Mrs Edith Hargreaves' },
      { kind: 'postcode', level: 'warned', matchedText: 'ls1 4ap' },
    ]);
  });

  it('blocks any ten digits in the 3-3-4 shape, whatever the separators', () => {
    const nhsNumbers = fc.stringMatching(/^(\d{3}[ \u00a0\u2009\u200b\u2013-]?){2}\d{4}$/);

    const property = fc.property(nhsNumbers, (nhsNumber) => {
      expect(findIdentifiers(`Seen today, ${nhsNumber}, with a cough`)[0].kind).toBe('nhs_number');
    });

    fc.assert(property, { seed: 1 });
  });
});
