// Regular expression fragments for the identifier rules. Every quantifier has an upper bound.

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

export const NUMBER_LABEL = raw`(?:[\s._-]{0,2}(?:number|num|no|nr|id|reference|ref|#)){1,2}(?![a-z]{1,9}\b)`;
const LINKING_WORD = '(?:is|was|of|on|(?:recorded|given|listed) as)';
export const LABEL_SEPARATOR = raw`[\s.,:;=#*|"'()[\]-]{0,5}(?:${LINKING_WORD}[\s:]{1,2})?(?:the )?`;

// Excludes the full stop, so that a label and its value are in one sentence.
const WORD_SEPARATOR = raw`[\s,:;=#*|"()[\]?/>→~-]{1,4}`;
const ANY_WORD = raw`(?:(?:pt|mrs?|ms)\.|[\p{L}']{1,20}|\d{1,3}(?:yo|[mf])?(?![\d/.]))`;
const QUALIFIER_WORD = buildAlternation(raw`
  of for the this that my our his her their which it it's is was should be i think believe
  (?:patient|pt|resident|client|lady|gentleman|man|woman|child|baby|infant|mother|mum)(?:'?s)? pt\.
  on in per as according to file records? notes system wristband label letter referral
  reference info reads says shows apparently actually here below follows [a-z]{3,12}(?=\sas\b)
`);
// A date or number after one of these belongs to that event, not to an earlier label.
const EVENT_WORD = buildAlternation(`
  after before since until last next due dated seen admitted discharged diagnosed diagnosis started
  stopped reviewed presented attended referred died had unknown withheld removed redacted omitted
`);
const NON_EVENT_WORD = raw`(?!${EVENT_WORD}\b)${ANY_WORD}`;
const VALUE_START = raw`${WORD_SEPARATOR}(?<!(?<!\b(?:is|falls) )\bon (?:the )?)`;
const OWNER_PHRASE = raw` \(?(?:of|for)(?: ${NON_EVENT_WORD}){1,5}\)?(?: is| was|(?= ?[:=-]))`;
const PARENTHESIS = raw`(?:, | ?\()(?:${ANY_WORD} ){0,7}${ANY_WORD}[,)] (?:is|was)`;
/** Separates a label from its value: ": ", " for this patient is ", ", which is ". */
export const LABEL_PHRASE = `(?:${[
  LABEL_SEPARATOR,
  raw`\.?(?:${WORD_SEPARATOR}${QUALIFIER_WORD}){0,8}${VALUE_START}`,
  raw`\.?(?:${OWNER_PHRASE}|${PARENTHESIS})${VALUE_START}`,
].join('|')})`;
/** Up to ten words of the label's sentence, none of which introduces another event. */
export const LABEL_CLAUSE = raw`\.?(?:${WORD_SEPARATOR}${NON_EVENT_WORD}){1,10}${VALUE_START}`;
/** The words between "born" and "on": " in Leeds", " at 32+4 weeks by caesarean". */
export const BIRTH_DETAILS = raw`(?: (?!(?:and|but|with|${EVENT_WORD})\b)[\p{L}\d'/+-]{1,20}){1,7}`;

/** Excludes the middle of a number and the decimals of a fraction such as 0.0000123456. */
export const NUMBER_START = raw`(?<!\d|(?<![\d.])0\.)`;
export const GROUP_SEPARATOR = raw`(?:\s?-\s?|\) ?|[\s._·])?`;
export const DOSE_UNIT = raw` ?(?:mg|mcg|micrograms?|ml|units?|iu|kcal)\b`;
export const DOSE_SERIES = raw`\d\d[05]\D{0,3}\d\d[05]\D{1,3}\d{3}[05]${DOSE_UNIT}`;
export const CONCENTRATION_UNIT = raw` ?(?:[mnpuμ]?(?:mol|g)|[mk]?i?u|cells|copies)?/(?:[dmuμ]?l|mm3)\b`;
// 133-146, 4000-11000. Not 123-456-78 or 1234-5678.
export const VALUE_RANGE = raw`(?:[1-9]\d{0,2} ?- ?\d{1,4}|\d{1,5}0 ?- ?\d{3,5}0)(?![/-]?\d)`;
export const BLOOD_PRESSURE = raw`[12]\d\d/1?\d\d(?![/-]?\d)`;
export const UK_DIALLING_CODE = raw`(?:\+ ?|\b00)44\)?[ .-]?(?:\(0\) ?)?`;

// National Insurance numbers

// Measurements and words that precede a series of two-digit values: "BM 12 14 16", "at 10 14 18".
export const SERIES_LABEL = `${buildCaseInsensitiveAlternation(`
  bg bm bp bs ca ck cl cr ef fe gt hb hc hr ht kg li mg na ph pr pt rr sp tc tg tn wt
  am an as at be by ie eg in is no of on or pm so to
`)}[ -]`;
// Shorthand whose first letter looks like the suffix: c/o, A&E, b.d., D-dimer, C. diff.
export const SHORTHAND_TAIL = raw`(?:[/&+.]\p{L}|[ .-]{1,2}${buildCaseInsensitiveAlternation(`
  dimers? diff difficile spine section peptide reactive cells? fib lines? symptoms blockers? hcg
`)})\b`;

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
// A lookahead for a date before 2020, which is more probably a birth than an episode of care.
export const EARLY_YEAR_AHEAD = raw`(?=[^\n]{0,24}?(?<!\d)(?:19\d|20[01])\d(?!\d)|\d\d?[/. -]\w{1,9}[/. -][013-9]\d(?!\d))`;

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
export const HONORIFIC = raw`${buildCaseInsensitiveAlternation('mr mrs ms mx miss')}\b`;
export const INITIALS = raw`(?:\p{L}[. ]{1,2}){0,3}`;
export const NAME = raw`(?!(?:${NON_NAME_WORD}|${CLINICAL_TERM})\b)\p{L}'?\p{L}(?<!'s)[\p{L}'-]{0,30}`;
export const CAPITALIZED_NAME = raw`${INITIALS}${NAME_PARTICLES}(?=\p{Lu})${NAME}`;
export const TITLE_CASE_NAME = raw`(?=\p{Lu}[\p{Ll}'])${NAME}`;
export const UPPER_CASE_NAME = raw`(?=\p{Lu}[\p{Lu}'])${NAME}`;
export const AGE = raw`(?:aged? \d{1,3}|\d{1,3}[ -]?(?:years?[ -]old|y/?o\b)|\d{2}[MF]\b)`;

// Addresses

// Not a high-density image: logo@2x.png.
export const EMAIL_ADDRESS = raw`\b[\w.%+'-]{1,64}@(?!\dx\.)(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\b`;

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
