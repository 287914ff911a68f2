// Patterns run on the output of normalizeText in identifiers.matcher.js: ASCII digits, hyphens and
// apostrophes, and no consecutive whitespace. Every quantifier has an upper bound, so the work at
// each index is constant and matching is linear in the text's length.

const { raw } = String;

function buildPattern(flags, ...fragments) {
  return new RegExp(fragments.join(''), `u${flags}`);
}

function buildAlternation(spaceSeparatedFragments) {
  return `(?:${spaceSeparatedFragments.trim().split(/\s+/).join('|')})`;
}

const NUMBER_LABEL = raw`[\s._-]{0,2}(?:number|num|no|nr|id|ref|#)`;
const LABEL_SEPARATOR = raw`[\s.,:;=#*"'()-]{0,5}(?:(?:is|was|of|on)[\s:]{1,2})?(?:the )?`;

const GROUP_SEPARATOR = raw`(?:\s?-\s?|[\s.])?`;
const DOSE_UNIT = raw` ?(?:mg|mcg|micrograms?|ml|units?|iu)\b`;
const UK_DIALLING_CODE = raw`(?:\+ ?|\b00)44\)?[ .-]?(?:\(0\) ?)?`;

const DAY = raw`(?:0?[1-9]|[12]\d|3[01])(?:st|nd|rd|th)?`;
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const MONTH_NAME = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}';
const YEAR = raw`(?:19|20)?\d{2}`;
const DATE_SEPARATOR = raw`[\s/.,'-]{0,3}`;
const DATE_FORMATS = [
  raw`${DAY} ?[/.\\-] ?\d{1,2} ?[/.\\-] ?${YEAR}`,
  `${DAY} ${MONTH_NUMBER} ${YEAR}`,
  raw`\d{4}[/.-]${MONTH_NUMBER}[/.-]${DAY}`,
  `${DAY}(?: of)?${DATE_SEPARATOR}${MONTH_NAME}${DATE_SEPARATOR}${YEAR}`,
  `${MONTH_NAME}${DATE_SEPARATOR}${DAY}[ ,]{1,2}${YEAR}`,
  raw`\d{6}(?:\d{2})?`,
];
const FULL_DATE = raw`(?<!\d)(?:${DATE_FORMATS.join('|')})(?!\d)`;

// Words that follow "mr" (modified release, magnetic resonance), "ms" or "name:" in clinical text.
const NON_NAME_WORD = buildAlternation(`
  a an and are as at but for from has in is not of on or the to was with
  tabs? tablets? caps? capsules? preparations? formulations? doses? od bd once twice daily
  scans? imaging angiogram angiography brain spine score patients? nurses? team society relapses?
  anon anonymised anonymous changed omitted redacted removed unknown withheld x{2,9}
`);
const INITIALS = raw`(?:\p{L}[. ]{1,2}){0,3}`;
const NAME = raw`(?!${NON_NAME_WORD}\b)\p{L}'?\p{L}(?<!'s)[\p{L}'-]{0,30}`;
const CAPITALIZED_NAME = raw`${INITIALS}(?=\p{Lu})${NAME}`;

const POSTCODE_AREA = buildAlternation(`
  A[BL] B[ABDHLNRST]? C[ABFHMORTVW] D[ADEGHLNTY] E[CHNX]? F[KY] G[LUY]? H[ADGPRSUX] I[GMPV] JE
  K[ATWY] L[ADELNSU]? M[EKL]? N[EGNPRW]? O[LX] P[AEHLOR] R[GHM] S[AEGKLMNOPRSTWY]? T[ADFNQRSW] UB
  W[ACDFNRSV]? YO ZE
`);
const OUTWARD_CODE = raw`\b${POSTCODE_AREA}\d[A-Z\d]?\s?`;
const INWARD_CODE = raw`\d[ABD-HJLNP-UW-Z]{2}\b`;
const ORDINAL_OR_QUANTITY = raw`(?:1st|2nd|3rd|\d(?:th|hr|yr|bd|ug|ng|pg))`;

const HOUSE_NUMBER = raw`(?<![\w./-])\d{1,4}[A-Za-z]?,? `;
const STREET_TYPE = buildAlternation(
  'Road Rd Street Avenue Ave Lane Crescent Terrace Gardens Mews',
);
// These are also ordinary words ("needs close monitoring"), so they need a capital or context.
const AMBIGUOUS_STREET_TYPE = buildAlternation('St Close Court Drive Grove Hill Place Square Way');
const ANY_STREET_TYPE = raw`(?:${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})\b(?!\.? John)`;
const NON_STREET_WORD = buildAlternation(`
  a after and at by following from in of on or post the to using with
  hours? days? weeks? months? years? mg patients?
`);
const STREET_WORD = raw`(?!${NON_STREET_WORD} )[\p{L}'-]{2,20} `;

/** A rule matches when any of its patterns does. */
export const IDENTIFIER_RULES = [
  {
    kind: 'nhs_number',
    level: 'blocked',
    patterns: [
      // 4857773456, 485 777 3456, 010101 1113. No checksum: a mistyped number still identifies.
      buildPattern(
        'i',
        raw`(?<!\d\.?|${UK_DIALLING_CODE})`,
        raw`(?!\d{3}\D{1,3}\d{3}\D{1,3}\d{3}0${DOSE_UNIT})`,
        raw`\d{3}${GROUP_SEPARATOR}\d{3}${GROUP_SEPARATOR}\d{4}(?!\d)`,
      ),
      // NHS no 48 57 77 34 56: after a label, any grouping and a missing digit are accepted.
      buildPattern(
        'i',
        raw`\b(?:NHS|CHI|H ?& ?C|HCN)(?:${NUMBER_LABEL})?${LABEL_SEPARATOR}`,
        raw`\d(?:[ ./_-]?\d){8,10}`,
      ),
    ],
  },
  {
    kind: 'date_of_birth',
    level: 'blocked',
    patterns: [
      // D.O.B. 03/04/1961, born on 3rd April 1961
      buildPattern(
        'i',
        raw`\b(?:d[ ./]{0,2}o[ ./]{0,2}b|date[ _-]?of[ _-]?birth|birth ?(?:date|day)|born)`,
        `${LABEL_SEPARATOR}${FULL_DATE}`,
      ),
      // 03/04/1961 (DOB)
      buildPattern('i', raw`${FULL_DATE} ?\((?:d\.?o\.?b\.?|date of birth)\)`),
    ],
  },
  {
    kind: 'hospital_number',
    level: 'blocked',
    patterns: [
      // Hosp no RX1234567, MRN 123456. Formats differ between trusts, so the label is required.
      buildPattern(
        'i',
        raw`\b(?:(?:hospital|hosp|unit|case ?notes?|record|patient|pt|PAS|EMIS)${NUMBER_LABEL}`,
        `|(?:MRN|CRN|URN)(?:${NUMBER_LABEL})?)${LABEL_SEPARATOR}`,
        raw`(?:[a-z][a-z\d]{0,3}[ /-]?)?\d(?:[ /-]?\d){4,11}[a-z]?\b(?!${DOSE_UNIT})`,
      ),
    ],
  },
  {
    kind: 'national_insurance_number',
    level: 'blocked',
    patterns: [
      // AB 12 34 56 C, AB123456C
      buildPattern('', raw`\b[A-CEGHJ-PR-TW-Z]{2}(?:[ -]?\d{2}){3}[ -]?[A-D]\b`),
      // ab123456c. In lower case a two-letter word is excluded: "at 10 14 18 a day".
      buildPattern(
        'i',
        raw`\b(?!(?:as|at|by|hb|hr|in|is|on|or|rr|to) )`,
        raw`[a-ceghj-pr-tw-z]{2}(?:[ -]?\d{2}){3}[ -]?[a-d]\b`,
      ),
      // NINO QQ123456: after a label, any prefix and a missing suffix are accepted.
      buildPattern(
        'i',
        raw`\b(?:N\.?I|national insurance)(?:${NUMBER_LABEL})?${LABEL_SEPARATOR}`,
        raw`[a-z]{2}(?:[ -]?\d{2}){3}(?: ?[a-d])?\b`,
      ),
    ],
  },
  {
    kind: 'person_name',
    level: 'warned',
    patterns: [
      // Mrs Hargreaves, Mr. J O'Neill. Case-sensitive, because MR and MS are clinical terms.
      buildPattern(
        '',
        raw`\b(?:[Mm](?:rs|r|s|x)\.? |Mrs?\.|(?<![Nn]ear.)Miss |Master )`,
        `${CAPITALIZED_NAME}(?: ${CAPITALIZED_NAME})?`,
      ),
      // mrs hargreaves, Mr smith, MRS HARGREAVES
      buildPattern('', raw`\b(?:(?:[Mm]rs|Mr)\.? ${INITIALS}${NAME}|MRS\.? \p{Lu}{3,30})`),
      // saw mr smith: no drug name precedes "mr", so it is not "modified release".
      buildPattern(
        '',
        raw`(?<=^|\n|[.?] |\b(?:[Ss]aw|[Ss]een|[Rr]eviewed|[Vv]isited|[Pp]atient|[Pp]t),? )`,
        raw`(?:mr|ms|miss)\.? ${INITIALS}${NAME}`,
      ),
      // Pt name: john smith, Surname: Hargreaves. Not "brand name: Eliquis".
      buildPattern(
        'i',
        raw`(?:\b(?:patient|pt|resident|child|full|first|last)'?s? |\b(?:sur|fore)|(?<=^|\n|[.,] ))`,
        raw`name(?: ?[:=]| -)\s?${INITIALS}${NAME}(?: ${NAME})?`,
      ),
      // a patient called Edith, her name is Edith Hargreaves
      buildPattern(
        '',
        raw`\b(?:(?:[Pp]atient|[Pp]t|resident|lady|gentleman|woman|man|girl|boy|child|baby)`,
        `(?:'s)?,? (?:is )?(?:called|named|name is|name)|(?:[Hh]is|[Hh]er) name is) `,
        raw`(?=\p{Lu}\p{Ll})${NAME}(?: ${CAPITALIZED_NAME})?`,
      ),
    ],
  },
  {
    kind: 'postcode',
    level: 'warned',
    patterns: [
      // LS1 4AP, ls14ap. Not "B12 2nd".
      buildPattern('i', `${OUTWARD_CODE}(?!${ORDINAL_OR_QUANTITY})${INWARD_CODE}`),
      // LS1 2ND
      buildPattern('', `(?!B12)${OUTWARD_CODE}${INWARD_CODE}`),
    ],
  },
  {
    kind: 'street_address',
    level: 'warned',
    patterns: [
      // 14 acacia avenue. Not "3 previous road traffic collisions".
      buildPattern(
        'i',
        raw`${HOUSE_NUMBER}(?:${STREET_WORD}){1,2}${STREET_TYPE}\b`,
        '(?! (?:traffic|accident|drug))',
      ),
      // 7 Orchard Close
      buildPattern('', raw`${HOUSE_NUMBER}(?:(?=\p{Lu})${STREET_WORD}){1,3}${ANY_STREET_TYPE}`),
      // lives at 7 orchard close
      buildPattern(
        'i',
        `(?<=(?:lives at|living at|address)${LABEL_SEPARATOR})`,
        `${HOUSE_NUMBER}(?:${STREET_WORD}){1,3}${ANY_STREET_TYPE}`,
      ),
    ],
  },
  {
    kind: 'phone_number',
    level: 'warned',
    patterns: [
      // +44 (0)7700 900123
      buildPattern('', raw`${UK_DIALLING_CODE}0?[1-9](?:[ .-]?\d){8,9}(?!\d)`),
      // 07700 900123, (0113) 496 0000. Not a list of times: "0700 1400 2200".
      buildPattern('', raw`(?<!\d\.?)\(?0[1237]\d(?:\)?(?: - |[ .-])?\d){8}(?!\d)`),
      // +353 20 912 3456
      buildPattern('', raw`(?<!\w)\+[1-9](?:[ -]?\d){9,13}(?!\d)`),
    ],
  },
  {
    kind: 'email_address',
    level: 'warned',
    patterns: [
      // someone@example.org. Not "insulin@22.00hrs".
      buildPattern('i', raw`\b[\w.%+'-]{1,64}@(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\b`),
    ],
  },
];
