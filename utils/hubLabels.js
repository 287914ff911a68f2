import { t } from '../i18n';

/** Returns the labels of a hub item's `type` and `area`. `area` is absent when both are `other`. */
export function getHubItemLabels({ type, therapeuticArea }) {
  const area = t(`enums.TherapeuticArea.${therapeuticArea}`);
  if (type !== 'other') {
    return { type: t(`enums.HubItemType.${type}`), area };
  }
  return { type: t('hub.otherResource'), area: therapeuticArea === 'other' ? undefined : area };
}
