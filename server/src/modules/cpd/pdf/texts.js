const PROFESSION_NAMES = {
  doctor: 'Doctor',
  nurse: 'Nurse',
  pharmacist: 'Pharmacist',
  allied_health: 'Allied health professional',
};

const REGULATOR_NAMES = {
  gmc: 'General Medical Council (GMC)',
  nmc: 'Nursing and Midwifery Council (NMC)',
  gphc: 'General Pharmaceutical Council (GPhC)',
  hcpc: 'Health and Care Professions Council (HCPC)',
};

const CODE_THEME_NAMES = {
  prioritise_people: 'Prioritise people',
  practise_effectively: 'Practise effectively',
  preserve_safety: 'Preserve safety',
  promote_professionalism_and_trust: 'Promote professionalism and trust',
};

const ACTION_TEXTS = {
  asked: 'Asked colleagues this query',
  replied: 'Replied to the query',
  advice_accepted: 'Had advice accepted',
  resolved: 'Accepted a colleague’s advice',
  shared: 'Shared this item with colleagues',
};

const POST_NAMES = {
  query: 'a clinical query',
  databank: 'a Data Bank entry',
  hub: 'a Learning Hub item',
};

const MISSING_VALUE_TEXT = 'Not recorded';

export const DOCUMENT_TITLE = 'Continuing professional development log';

export const DECLARATION =
  'All time in this log is self-recorded by the person named above. Conferwell does not measure, ' +
  'verify or accredit this learning.';

export const CODE_POINT_NOTE =
  'A character that this document cannot print appears as its Unicode number in square brackets.';

// A calendar date parses as midnight UTC, which is the same date in London.
const dateFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'Europe/London',
});
const numberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

export function formatDate(dateOrTimestamp) {
  return dateFormat.format(new Date(dateOrTimestamp));
}

function formatHours(minuteCount) {
  return numberFormat.format(minuteCount / 60);
}

function formatRange({ from, to }) {
  if (from && to) {
    return `${formatDate(from)} to ${formatDate(to)}`;
  }
  if (from) {
    return `From ${formatDate(from)}`;
  }
  return to ? `Up to ${formatDate(to)}` : 'All records';
}

function formatMethod({ targetType, isParticipatory }) {
  if (!targetType) {
    return isParticipatory ? 'Learning with others' : 'Independent learning';
  }
  if (targetType === 'hub') {
    return isParticipatory ? 'Reading and discussion' : 'Independent reading';
  }
  return isParticipatory ? 'Case discussion' : 'Independent case review';
}

function formatEvidence({ evidence, targetType, createdAt }) {
  const source = targetType ? ` from ${POST_NAMES[targetType]}` : '';
  return [
    ...evidence.map(
      ({ action, occurredAt }) => `${ACTION_TEXTS[action]} on ${formatDate(occurredAt)}.`,
    ),
    `Recorded in Conferwell${source} on ${formatDate(createdAt)}.`,
  ].join(' ');
}

function sumMinutes(records) {
  return records.reduce((sum, { durationMinutes }) => sum + durationMinutes, 0);
}

export function formatTopic({ title }) {
  return title || 'Title removed';
}

// Each of the following returns `[label, text]` pairs.

export function listIdentityFields({ user, from, to }) {
  return [
    ['Name', user.name],
    ['Practice', [PROFESSION_NAMES[user.profession], user.specialty].filter(Boolean).join(', ')],
    ['Regulator', REGULATOR_NAMES[user.regulator] ?? user.regulatorName],
    ['Registration number', user.registrationNumber],
    ['Period', formatRange({ from, to })],
  ];
}

export function listTotalFields({ records }) {
  const participatoryRecords = records.filter(({ isParticipatory }) => isParticipatory);
  return [
    ['Total hours', formatHours(sumMinutes(records))],
    ['Participatory hours', formatHours(sumMinutes(participatoryRecords))],
    ['Records', numberFormat.format(records.length)],
  ];
}

export function listActivityFields(record) {
  const hours = formatHours(record.durationMinutes);
  return [
    ['Date', formatDate(record.activityDate)],
    ['Method', formatMethod(record)],
    ['Hours', `${hours} (${record.durationMinutes} min)`],
    ['Participatory hours', record.isParticipatory ? hours : '0'],
  ];
}

export function listReflectionFields(record, { regulator }) {
  return [
    ['What was learned', record.learning],
    ['Relevance to practice', record.benefit ?? MISSING_VALUE_TEXT],
    regulator === 'nmc' && [
      'Part of the Code',
      CODE_THEME_NAMES[record.codeTheme] ?? MISSING_VALUE_TEXT,
    ],
    ['Evidence', formatEvidence(record)],
  ].filter(Boolean);
}
