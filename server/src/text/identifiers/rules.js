import {
  AGE,
  ANY_STREET_TYPE,
  CAPITALIZED_NAME,
  DOSE_SERIES,
  DOSE_UNIT,
  FULL_DATE,
  GROUP_SEPARATOR,
  HOUSE_NUMBER,
  INITIALS,
  INWARD_CODE,
  LABEL_SEPARATOR,
  NAME,
  NUMBER_LABEL,
  ORDINAL_OR_QUANTITY,
  OUTWARD_CODE,
  STREET_TYPE,
  STREET_WORD,
  TITLE_CASE_NAME,
  UK_DIALLING_CODE,
  UPPER_CASE_NAME,
} from './fragments.js';

const { raw } = String;

function buildPattern(...fragments) {
  return new RegExp(fragments.join(''), 'iu');
}

function buildCaseSensitivePattern(...fragments) {
  return new RegExp(fragments.join(''), 'u');
}

/**
 * A rule matches when any of its patterns does. The patterns run on the output of normalizeText in
 * identifiers.matcher.js: ASCII digits and punctuation, no accents and no consecutive whitespace.
 * Every quantifier has an upper bound, so matching takes time linear in the text's length.
 */
export const IDENTIFIER_RULES = [
  {
    kind: 'nhs_number',
    level: 'blocked',
    patterns: {
      // 4857773456, 485 777 3456, 010101 1113. Not "250-500-1000 mg".
      // There is no checksum test, because a mistyped number still identifies a patient.
      tenDigits: buildPattern(
        raw`(?<!\d\.?|${UK_DIALLING_CODE})(?!${DOSE_SERIES})`,
        raw`\d{3}${GROUP_SEPARATOR}\d{3}${GROUP_SEPARATOR}\d{4}(?!\d)`,
      ),
      // NHS no 48 57 77 34 56, with any grouping or a missing digit. Not "NHS 2019-2029 10 year plan".
      labelled: buildPattern(
        raw`\b(?:NHS|CHI|H ?& ?C|HCN)(?:${NUMBER_LABEL})?${LABEL_SEPARATOR}`,
        raw`(?!20\d\d[/-])\d(?:[ ./_-]?\d){8,10}`,
      ),
    },
  },
  {
    kind: 'date_of_birth',
    level: 'blocked',
    patterns: {
      // D.O.B. 03/04/1961, Date of birth (dd/mm/yyyy): 03/04/1961
      labelled: buildPattern(
        raw`\b(?:d[ ./]{0,2}o[ ./]{0,2}b|date[ _-]?of[ _-]?birth|birth ?(?:date|day))`,
        raw`(?:/age| ?\([dmy/.-]{6,11}\))?${LABEL_SEPARATOR}${FULL_DATE}`,
      ),
      // 03/04/1961 (DOB)
      trailingLabel: buildPattern(raw`${FULL_DATE} ?\((?:d\.?o\.?b\.?|date of birth)\)`),
      // born 3/4/61, born in Leeds on 3rd April 1961
      afterBorn: buildPattern(
        raw`\bborn(?: (?:in|at)(?: [\p{L}'-]{2,20}){1,2}(?= on))?${LABEL_SEPARATOR}${FULL_DATE}`,
      ),
    },
  },
  {
    kind: 'hospital_number',
    level: 'blocked',
    patterns: {
      // Hosp no RX1234567, MRN 123456. Formats differ between trusts, so the label is required.
      labelled: buildPattern(
        raw`\b(?:(?:hospital|hosp|trust|unit|case ?notes?|record(?! number of)|patient|pt|PAS|EMIS)`,
        `${NUMBER_LABEL}|(?:MRN|CRN|URN|HN)(?:${NUMBER_LABEL})?)${LABEL_SEPARATOR}`,
        raw`(?:[a-z][a-z\d]{0,3}[ /-]?)?(?!\d{1,2}[/-]\d{1,2}[/-]20\d\d\b|\d{1,2}/\d{1,2}/)`,
        raw`\d(?:[ /-]?\d){4,11}[a-z]?\b(?!${DOSE_UNIT})`,
      ),
    },
  },
  {
    kind: 'national_insurance_number',
    level: 'blocked',
    patterns: {
      // AB 12 34 56 C, AB123456C
      upperCase: buildCaseSensitivePattern(
        raw`\b[A-CEGHJ-PR-TW-Z]{2}(?:[ -]?\d{2}){3}[ -]?[A-D]\b`,
      ),
      // ab123456c. Not a series of values: "at 10 14 18 c/o pain", "BM 12 14 16 a day later".
      anyCase: buildPattern(
        raw`\b(?!(?:as|at|by|hb|hr|in|is|on|or|rr|to) )`,
        raw`[a-ceghj-pr-tw-z]{2}(?:[ -]?\d{2}){3}(?! a \p{L})[ -]?[a-d]\b`,
      ),
      // NINO QQ123456, with any prefix or a missing suffix
      labelled: buildPattern(
        raw`\b(?:N\.?I|national insurance)(?:${NUMBER_LABEL})?${LABEL_SEPARATOR}`,
        raw`[a-z]{2}(?:[ .-]?\d{2}){3}(?: ?[a-d])?\b`,
      ),
    },
  },
  {
    kind: 'person_name',
    level: 'warned',
    patterns: {
      // Mrs Hargreaves, Mr. J O'Neill. Not MR, MS, "QRS 120 ms Left" or "Near Miss Reporting".
      honorific: buildCaseSensitivePattern(
        raw`\b(?:M(?:rs|r|s|x)\.? |Mrs?\.|(?<!\d )m(?:rs|r|s|x) |M[ai]ster `,
        `|(?<!(?:[Nn]ear|[Nn]ever|[Nn]ot|n't|We|You).)Miss )`,
        `${CAPITALIZED_NAME}(?: ${CAPITALIZED_NAME})?`,
      ),
      // mrs hargreaves, Mr smith, MRS HARGREAVES
      unambiguousHonorific: buildCaseSensitivePattern(
        raw`\b(?:(?:[Mm]rs|Mr)\.? ${INITIALS}${NAME}|MRS\.? ${INITIALS}(?=\p{Lu})${NAME})`,
      ),
      // mr smith, Re: MR JOHN SMITH. No drug name precedes it, so it is not "modified release".
      leadingHonorific: buildCaseSensitivePattern(
        raw`(?<=^|\n|[.?] )mr\.? ${INITIALS}${NAME}`,
        raw`|(?<=^|\n|[.,:?] )(?:MR|MS|MISS)\.? (?:\p{Lu}\.?|${UPPER_CASE_NAME}) ${UPPER_CASE_NAME}`,
      ),
      // saw mr smith, reviewed miss jones
      honorificAfterVerb: buildPattern(
        raw`(?<=\b(?:saw|seen|reviewed|visited|patient|pt) )(?:mr|ms|miss) ${INITIALS}${NAME}`,
      ),
      // John Smith, aged 72. Jane Doe (54F). SMITH, John, 72yo
      beforeAge: buildCaseSensitivePattern(
        raw`\b(?:\p{Lu}\p{Ll}{2,20}|\p{Lu}{5,20},) ${TITLE_CASE_NAME},? (?:is )?(?:an? )?\(?${AGE}`,
      ),
      // Pt name: john smith, Surname: Hargreaves. Not "brand name: Eliquis".
      labelled: buildPattern(
        raw`(?:\b(?:patient|pt|resident|child|full|first|last)'?s? |\b(?:sur|fore)|(?<=^|\n|[.,] ))`,
        raw`name(?: ?[:=]| -)\s?${INITIALS}${NAME}(?: ${NAME})?`,
      ),
      // Patient: John Smith
      patientHeading: buildCaseSensitivePattern(
        raw`\b(?:[Pp]atient|[Pp]t): ?${TITLE_CASE_NAME} ${TITLE_CASE_NAME}`,
      ),
      // a patient called Edith, her name is Edith Hargreaves
      introduction: buildCaseSensitivePattern(
        raw`\b(?:(?:[Pp]atient|[Pp]t|resident|lady|gentleman|woman|man|girl|boy|child|baby)`,
        `(?:'s)?,? (?:is )?(?:called|named|name is|name)|(?:[Hh]is|[Hh]er) name is) `,
        `${TITLE_CASE_NAME}(?: ${CAPITALIZED_NAME})?`,
      ),
    },
  },
  {
    kind: 'postcode',
    level: 'warned',
    patterns: {
      // LS1 4AP, ls14ap. Not "B12 2nd".
      anyCase: buildPattern(`${OUTWARD_CODE}(?!${ORDINAL_OR_QUANTITY})${INWARD_CODE}`),
      // LS1 2ND
      upperCase: buildCaseSensitivePattern(`(?!B12)${OUTWARD_CODE}${INWARD_CODE}`),
      // postcode b12 2nd
      labelled: buildPattern(
        `(?<=(?:post ?code|lives (?:at|in))${LABEL_SEPARATOR})${OUTWARD_CODE}${INWARD_CODE}`,
      ),
    },
  },
  {
    kind: 'street_address',
    level: 'warned',
    patterns: {
      // 14 acacia avenue. Not "3 previous road traffic collisions".
      anyCase: buildPattern(
        raw`${HOUSE_NUMBER}(?:${STREET_WORD}){1,2}${STREET_TYPE}\b`,
        '(?! (?:traffic|accident|drug))',
      ),
      // 7 Orchard Close
      capitalized: buildCaseSensitivePattern(
        raw`${HOUSE_NUMBER}(?:(?=\p{Lu})${STREET_WORD}){1,3}${ANY_STREET_TYPE}`,
      ),
      // lives at 7 orchard close
      labelled: buildPattern(
        `(?<=(?:lives at|living at|address)${LABEL_SEPARATOR})`,
        `${HOUSE_NUMBER}(?:${STREET_WORD}){1,3}${ANY_STREET_TYPE}`,
      ),
    },
  },
  {
    kind: 'phone_number',
    level: 'warned',
    patterns: {
      // +44 (0)7700 900123, 447700900123
      ukInternational: buildPattern(
        raw`(?:${UK_DIALLING_CODE}0?[1-9](?:[ .-]?\d){8,9}|(?<![\w.])44[127]\d{9})(?!\d)`,
      ),
      // 07700 900123, (0113) 496 0000. Not a list of times: "0700 1400 2200".
      ukNational: buildPattern(raw`(?<!\d\.?)\(?0[1237]\d(?:\)?(?: - |[ ./-])?\d){8}(?!\d)`),
      // +353 20 912 3456
      international: buildPattern(raw`(?<!\w)\+[1-9](?:[ -]?\d){9,13}(?!\d)`),
    },
  },
  {
    kind: 'email_address',
    level: 'warned',
    patterns: {
      // someone@example.org. Not "insulin@22.00hrs".
      address: buildPattern(raw`\b[\w.%+'-]{1,64}@(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\b`),
    },
  },
];
