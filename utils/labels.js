import { t } from '../i18n';
import { joinDetails } from './text';

/** Returns the `{ value, label }` options of a picker. `labelGroup` is a key in enums.json. */
export function buildOptions(values, labelGroup) {
  return values.map((value) => ({ value, label: t(`enums.${labelGroup}.${value}`) }));
}

export function buildCategoryOptions(categories = []) {
  return categories.map(({ id, name }) => ({ value: id, label: name }));
}

export function getAuthorName(author) {
  return author?.name ?? t('common.formerMember');
}

export function getRegulatorName({ regulator, regulatorName }) {
  return regulatorName ?? t(`enums.Regulator.${regulator}`);
}

/** Returns "GMC 1234567". */
export function describeRegistration(user) {
  return `${getRegulatorName(user)} ${user.registrationNumber}`;
}

export function describeUserStatus({ role, status }) {
  return role === 'moderator' ? t('moderation.moderator') : t(`enums.UserStatus.${status}`);
}

/** Returns "Doctor · General practice". */
export function describeRole({ profession, specialty }) {
  return joinDetails(profession && t(`enums.Profession.${profession}`), specialty);
}

/** Returns "3 pharmacists and 1 doctor agree". */
export function describeEndorsements({ endorsements, endorsementCount }) {
  const groups = endorsements.map(({ profession, count }) =>
    t(`queries.endorsements.${profession}`, { count }),
  );
  const endorsers =
    groups.length > 1
      ? t('common.list', { leadingItems: groups.slice(0, -1).join(', '), lastItem: groups.at(-1) })
      : groups[0];
  return t('queries.endorsements.summary', { endorsers, count: endorsementCount });
}
