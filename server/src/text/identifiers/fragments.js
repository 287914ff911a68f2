// Regular expression fragments for identifiers.rules.js. Every quantifier has an upper bound.

const { raw } = String;

function buildAlternation(spaceSeparatedFragments) {
  return `(?:${spaceSeparatedFragments.trim().split(/\s+/).join('|')})`;
}

/** For a case-sensitive pattern: Node 20 cannot apply the i flag to one group. */
function buildCaseInsensitiveAlternation(spaceSeparatedWords) {
  return buildAlternation(
    spaceSeparatedWords.replaceAll(/[a-z]/g, (letter) => `[${letter}${letter.toUpperCase()}]`),
  );
}

// Labels and numbers

export const NUMBER_LABEL = raw`(?:[\s._-]{0,2}(?:number|num|no|nr|id|reference|ref|#)){1,2}`;
const LINKING_WORD = '(?:is|was|of|on|(?:recorded|given|listed) as)';
export const LABEL_SEPARATOR = raw`[\s.,:;=#*|"'()[\]-]{0,5}(?:${LINKING_WORD}[\s:]{1,2})?(?:the )?`;

export const GROUP_SEPARATOR = raw`(?:\s?-\s?|\) ?|[\s._·])?`;
export const DOSE_UNIT = raw` ?(?:mg|mcg|micrograms?|ml|units?|iu|kcal)\b`;
export const DOSE_SERIES = raw`\d\d[05]\D{0,3}\d\d[05]\D{1,3}\d{3}[05]${DOSE_UNIT}`;
export const UK_DIALLING_CODE = raw`(?:\+ ?|\b00)44\)?[ .-]?(?:\(0\) ?)?`;

// Dates

const WEEKDAY = '(?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6},? ';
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
export const FULL_DATE = raw`(?:${WEEKDAY})?(?<!\d)(?:${DATE_FORMATS.join('|')})(?!\d)`;

// Names

// Words that stand where a name would: after "mr" (modified release, magnetic resonance), "ms" or
// "name:", or before an age.
const NON_NAME_WORD = buildCaseInsensitiveAlternation(`
  a an and are as at but for from has in is not of on one or the to two was with
  tabs? tablets? caps? capsules? preparations? formulations? doses? od bd once twice daily
  scans? imaging angio angiogram brain head spine liver pelvis knee score relapses?
  patients? nurses? team society male female man woman lady elderly
  british european african caribbean asian indian pakistani bangladeshi chinese eastern
  disease disorder syndrome failure pain diabetes cancer injury fracture
  anon anonymised anonymous changed omitted redacted removed unknown withheld x{2,9}
`);
const CLINICAL_TERM = raw`\p{L}{1,20}${buildCaseInsensitiveAlternation(`
  tion sion itis osis aemia pathy graphy scopy
`)}`;
const NAME_PARTICLES = '(?:(?:al|bin|da|de|del|der|di|du|el|la|le|van|von)[ -]){0,2}';
export const INITIALS = raw`(?:\p{L}[. ]{1,2}){0,3}`;
export const NAME = raw`(?!(?:${NON_NAME_WORD}|${CLINICAL_TERM})\b)\p{L}'?\p{L}(?<!'s)[\p{L}'-]{0,30}`;
export const CAPITALIZED_NAME = raw`${INITIALS}${NAME_PARTICLES}(?=\p{Lu})${NAME}`;
export const TITLE_CASE_NAME = raw`(?=\p{Lu}[\p{Ll}'])${NAME}`;
export const UPPER_CASE_NAME = raw`(?=\p{Lu}[\p{Lu}'])${NAME}`;
export const AGE = raw`(?:aged? \d{1,3}|\d{1,3}[ -]?(?:years?[ -]old|y/?o\b)|\d{2}[MF]\b)`;

// Addresses

const POSTCODE_AREA = buildAlternation(`
  A[BL] B[ABDHLNRST]? C[ABFHMORTVW] D[ADEGHLNTY] E[CHNX]? F[KY] G[LUY]? H[ADGPRSUX] I[GMPV] JE
  K[ATWY] L[ADELNSU]? M[EKL]? N[EGNPRW]? O[LX] P[AEHLOR] R[GHM] S[AEGKLMNOPRSTWY]? T[ADFNQRSW] UB
  W[ACDFNRSV]? YO ZE
`);
export const OUTWARD_CODE = raw`\b${POSTCODE_AREA}\d[A-Z\d]?[\s-]?`;
export const INWARD_CODE = raw`\d[ABD-HJLNP-UW-Z]{2}\b`;
export const ORDINAL_OR_QUANTITY = raw`(?:1st|2nd|3rd|\d(?:th|hr|yr|bd|ug|ng|pg))`;

export const HOUSE_NUMBER = raw`(?<![\w./-])\d{1,4}[A-Za-z]?,? `;
export const STREET_TYPE = buildAlternation(`
  Road Rd Street Avenue Ave Lane Crescent Terrace Gardens Mews
`);
// These are also ordinary words ("needs close monitoring"), so they need a capital or context.
const AMBIGUOUS_STREET_TYPE = buildAlternation(`
  St Close Court Drive Grove Hill Parade Place Row Square View Walk Way
`);
export const ANY_STREET_TYPE = raw`(?:${STREET_TYPE}|${AMBIGUOUS_STREET_TYPE})\b(?!\.? John)`;
const NON_STREET_WORD = buildCaseInsensitiveAlternation(`
  a after and at by following from in of on or post the to using with
  minutes? hours? days? weeks? months? years? metres? mg patients?
`);
export const STREET_WORD = raw`(?!${NON_STREET_WORD} )[\p{L}'-]{2,20} `;
