import { useTranslation } from 'react-i18next';
import { useOpenSheet } from '../../context/SheetContext';
import { useCurrentUser } from '../../store/sessionStore';
import { updateUserState } from '../../store/userStateStore';
import { formatRange } from '../../utils/cpd';
import { joinLabel } from '../../utils/text';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { RangeSheet } from './RangeSheet';

export function RangeChip({ range }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const openSheet = useOpenSheet();
  const label = formatRange(range);
  const rangeSheet = (
    <RangeSheet
      title={t('cpd.range.title')}
      message={user.regulator === 'nmc' && t('cpd.range.nmcHint')}
      submitLabel={t('cpd.range.submit')}
      onSubmit={(cpdSelection) => updateUserState(user.id, { cpdSelection })}
    />
  );

  return (
    <Row>
      <Chip
        label={label}
        aria-label={joinLabel(t('cpd.range.title'), label)}
        trailingIcon="chevron-down"
        onPress={() => openSheet(rangeSheet)}
      />
    </Row>
  );
}
