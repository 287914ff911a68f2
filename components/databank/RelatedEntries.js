import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUnsupportedRequest } from '../../api/http/unsupportedFields';
import { useIsOnline } from '../../store/connectivityStore';
import { SectionHeading } from '../ui/SectionHeading';
import { TextButton } from '../ui/TextButton';
import { EntryCard } from './EntryCard';

/** Lists the `result` of useEntryRelatedAdvice under its entry. */
export function RelatedEntries({ result: { items: entries = [], error, refetch } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  // navigate() would replace the open entry. isFocused() is false for the second of two taps.
  function openEntry(entryId) {
    if (navigation.isFocused()) {
      navigation.push('EntryDetail', { entryId });
    }
  }

  if (entries.length === 0) {
    const canRetry = isOnline && error && !isUnsupportedRequest(error);
    return canRetry ? (
      <TextButton label={t('search.reloadRelated')} icon="refresh" onPress={refetch} />
    ) : null;
  }
  return (
    <>
      <SectionHeading title={t('search.related')} />
      {entries.map((entry) => (
        <EntryCard key={entry.id} post={entry} onPress={() => openEntry(entry.id)} />
      ))}
    </>
  );
}
