import {
  BIRTH_DETAILS,
  BLOOD_PRESSURE,
  CONCENTRATION_UNIT,
  DOSE_SERIES,
  DOSE_UNIT,
  EARLY_YEAR_AHEAD,
  FULL_DATE,
  GROUP_SEPARATOR,
  LABEL_CLAUSE,
  LABEL_PHRASE,
  LABEL_SEPARATOR,
  NUMBER_LABEL,
  NUMBER_START,
  SERIES_LABEL,
  SHORTHAND_TAIL,
  UK_DIALLING_CODE,
  VALUE_RANGE,
} from './fragments.js';
import { buildCaseSensitivePattern, buildPattern } from './patterns.js';

const { raw } = String;

const NHS_LABEL = raw`\b(?:NHS|CHI|H ?& ?C|HCN)`;
const NHS_NUMBER_START = raw`(?=\d)${NUMBER_START}(?<!${UK_DIALLING_CODE})(?!${DOSE_SERIES})`;
const BIRTH_DATE_LABEL = raw`\b(?:d[ ./]{0,2}o[ ./]{0,2}b|dates?[ _-]?of[ _-]?birth|birth ?(?:date|day))s?`;
const NI_PREFIX = '[A-CEGHJ-PR-TW-Z]{2}';
const NI_DIGITS = raw`(?:[ -]?\d{2}){3}`;
const NI_SUFFIX = raw`[ -]?[A-D]\b(?!${SHORTHAND_TAIL})`;

export const BLOCKED_RULES = [
  {
    kind: 'nhs_number',
    level: 'blocked',
    hintsByPatternName: { valueSeries: 'separate_with_commas' },
    patterns: {
      // hCG 120 450 1200. Without an NHS label, three groups can be three results.
      valueSeries: buildPattern(
        raw`${NHS_NUMBER_START}(?<!${NHS_LABEL}\b\D{0,40})`,
        raw`(?:\d{3}(?:\s?-\s?|\s)){2}\d{4}(?!\d)`,
      ),
      // 4857773456, 010101 1113, aged 72.4857773456. Not "250-500-1000 mg".
      // There is no checksum test, because a mistyped number still identifies a patient.
      tenDigits: buildPattern(
        NHS_NUMBER_START,
        raw`\d{3}${GROUP_SEPARATOR}\d{3}${GROUP_SEPARATOR}\d{4}(?!\d)`,
      ),
      // NHS no 48 57 77 34 56, with any grouping or a missing digit. Not "NHS 2019-2029 10 year plan".
      labelled: buildPattern(
        `${NHS_LABEL}(?:${NUMBER_LABEL}${LABEL_PHRASE}|${LABEL_SEPARATOR})`,
        raw`(?!20\d\d[/-])(?:\d(?:[ ./_+-]?\d){8,10}|(?:\d{3}, ?){2}\d{4})`,
      ),
    },
  },
  {
    kind: 'date_of_birth',
    level: 'blocked',
    patterns: {
      // D.O.B. 03/04/1961, Date of birth (dd/mm/yyyy): 03/04/1961, DOB for this baby is 03/04/2026
      labelled: buildPattern(
        raw`${BIRTH_DATE_LABEL}(?:/age| ?\([dmy/.-]{6,11}\))?${LABEL_PHRASE}${FULL_DATE}`,
      ),
      // DOB, which her son gave me, is 03/04/1961. Not "DOB checked, clinic is 12/03/2026".
      sameSentence: buildPattern(BIRTH_DATE_LABEL, LABEL_CLAUSE, EARLY_YEAR_AHEAD, FULL_DATE),
      // 03/04/1961 (DOB), 03/04/1961 is her date of birth
      trailingLabel: buildPattern(
        raw`${FULL_DATE}(?: ?\((?:his |her )?${BIRTH_DATE_LABEL}\.?\)`,
        raw`|,? (?:which )?(?:is|was|as) (?:his|her|their|the)(?: \p{L}{2,9}'s)? ${BIRTH_DATE_LABEL}\b)`,
      ),
      // born 3/4/61, born in Leeds on 3rd April 1961, born at 32 weeks on 03/04/2026
      afterBorn: buildPattern(
        raw`\bborn(?:${BIRTH_DETAILS}(?= on))?${LABEL_SEPARATOR}${FULL_DATE}`,
      ),
    },
  },
  {
    kind: 'hospital_number',
    level: 'blocked',
    patterns: {
      // Hosp no RX1234567, MRN 123456. Formats differ between trusts, so the label is required.
      // Not a reference range ("trust ref 133-146"), a date, a blood pressure or a quantity.
      labelled: buildPattern(
        raw`\b(?![a-z]{2,8}[\s.-]{1,2}ref(?:erence)?${LABEL_PHRASE}`,
        raw`(?:(?!no|num|nr|id)[a-z][a-z\d]{0,3} )?${VALUE_RANGE})`,
        '(?:(?:hospital|hosp|trust|unit|case ?notes?|record(?! number of)|patient|pt|PAS|EMIS)',
        `${NUMBER_LABEL}|(?:MRN|CRN|URN|HN)(?:${NUMBER_LABEL})?)${LABEL_PHRASE}`,
        raw`(?:[a-z][a-z\d]{0,3}[ /-]?)?`,
        raw`(?!\d{1,2}[/-]\d{1,2}[/-]20\d\d\b|\d{1,2}/\d{1,2}/|${BLOOD_PRESSURE})`,
        raw`\d(?:[ /-]?\d){4,11}[a-z]?\b(?!${DOSE_UNIT}|${CONCENTRATION_UNIT})`,
      ),
    },
  },
  {
    kind: 'national_insurance_number',
    level: 'blocked',
    patterns: {
      // AB123456C, ab 123456 c
      ungrouped: buildPattern(raw`\b${NI_PREFIX}(?: ?\d{6}|\d{6} )[A-D]\b`),
      // AB 12 34 56 A. A prefix that is also a measurement counts only at the end of a clause.
      upperCase: buildCaseSensitivePattern(
        raw`\b(?!${SERIES_LABEL}[\d -]{6,9}[A-D](?![.,;)]|$))`,
        `${NI_PREFIX}${NI_DIGITS}${NI_SUFFIX}`,
      ),
      // ab 12 34 56 c. Not a series of values: "BM 12 14 16 c/o thirst", "Cr 88 92 97 D-dimer".
      anyCase: buildPattern(
        raw`\b(?!${SERIES_LABEL})${NI_PREFIX}${NI_DIGITS}(?! a \p{L})${NI_SUFFIX}`,
      ),
      // NINO QQ123456, with any prefix or a missing suffix
      labelled: buildPattern(
        raw`\b(?:N\.?I|national insurance)(?:${NUMBER_LABEL})?${LABEL_PHRASE}`,
        raw`[a-z]{2}(?:[ .-]?\d{2}){3}(?: ?[a-d])?\b`,
      ),
    },
  },
];
