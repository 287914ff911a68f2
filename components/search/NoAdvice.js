import { useTranslation } from 'react-i18next';
import { AskQueryButton } from '../queries/AskQueryButton';
import { StatusMessage } from '../ui/StatusMessage';

/** With `isCompact`, a SearchFooter follows it and holds the AskQueryButton. */
export function NoAdvice({ isFiltered, isCompact }) {
  const { t } = useTranslation();
  return (
    <StatusMessage
      icon="library-outline"
      title={isFiltered ? t('databank.noMatches') : t('databank.empty')}
      isCompact={isCompact}
    >
      {!isCompact && <AskQueryButton />}
    </StatusMessage>
  );
}
