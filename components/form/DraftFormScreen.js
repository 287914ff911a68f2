import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useOpenSheet } from '../../context/SheetContext';
import { BackHeader, HeaderCaption } from '../layout/Header';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { FormScreen } from './FormScreen';
import { SubmitButton } from './SubmitButton';

/**
 * The form of a post. `submission` is a useDraftSubmission, so leaving keeps the input.
 * `footerNotice` replaces the identifier reminder above the submit button.
 */
export function DraftFormScreen({ title, submission, submitLabel, footerNotice, children }) {
  const { t } = useTranslation();
  const { draft } = submission;
  const openSheet = useOpenSheet();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const header = (
    <BackHeader isModal title={title}>
      {draft.hasDraft && <HeaderCaption>{t('forms.draftSaved')}</HeaderCaption>}
    </BackHeader>
  );
  const identifierReminder = (
    <Notice
      tone="info"
      icon="lock-closed"
      message={t('forms.identifiers.reminder')}
      maxFontScale={MAX_BAR_FONT_SCALE}
    />
  );
  const footer = (
    <>
      {!isKeyboardVisible && (footerNotice ?? identifierReminder)}
      <SubmitButton submission={submission} label={submitLabel} />
    </>
  );

  return (
    <FormScreen submission={submission} header={header} footer={footer}>
      {children}
      {draft.hasDraft && (
        <TextButton
          label={t('forms.discardDraft')}
          icon="trash-outline"
          color="textSecondary"
          onPress={() => openSheet(<DiscardSheet onDiscard={draft.discardDraft} />)}
        />
      )}
    </FormScreen>
  );
}
