import {
  AGE,
  ANY_STREET_TYPE,
  CAPITALIZED_NAME,
  EMAIL_ADDRESS,
  HONORIFIC,
  HOUSE_NUMBER,
  INITIALS,
  INWARD_CODE,
  LABEL_SEPARATOR,
  NAME,
  NUMBER_START,
  ORDINAL_OR_QUANTITY,
  OUTWARD_CODE,
  STREET_TYPE,
  STREET_WORD,
  TITLE_CASE_NAME,
  UK_DIALLING_CODE,
  UPPER_CASE_NAME,
} from './fragments.js';
import { buildCaseSensitivePattern, buildPattern } from './patterns.js';

const { raw } = String;

export const WARNED_RULES = [
  {
    kind: 'person_name',
    level: 'warned',
    patterns: {
      // Mrs Hargreaves, Mr. J O'Neill. Not MR, MS, "QRS 120 ms Left" or "Near Miss Reporting".
      honorific: buildCaseSensitivePattern(
        raw`\b(?:M(?:rs|r|s|x)\.? |Mrs?\.|(?<!\d )m(?:rs|r|s|x) |M[ai]ster `,
        `|(?<!(?:[Nn]ear|[Nn]ever|[Nn]ot|n't|We|You).)Miss )`,
        `${CAPITALIZED_NAME}(?: (?!${HONORIFIC})${CAPITALIZED_NAME})?`,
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
      ukNational: buildPattern(raw`${NUMBER_START}\(?0[1237]\d(?:\)?(?: - |[ ./-])?\d){8}(?!\d)`),
      // +353 20 912 3456
      international: buildPattern(raw`(?<!\w)\+[1-9](?:[ -]?\d){9,13}(?!\d)`),
    },
  },
  {
    kind: 'email_address',
    level: 'warned',
    patterns: {
      // someone@example.org. Not "insulin@22.00hrs".
      address: buildPattern(EMAIL_ADDRESS),
    },
  },
];
