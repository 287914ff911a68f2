import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '../../context/SheetContext';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

/**
 * Asks before `onConfirm`. It stays open while that runs, and shows its failure.
 *
 * @param {object} props
 * @param {string} props.message Names the consequence.
 * @param {boolean} [props.isWrite] False when `onConfirm` works offline.
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isWrite = true,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: closeSheet,
  });

  const buttons = (
    <>
      {error && <ErrorNotice error={error} onRetry={mutate} />}
      <Button
        label={confirmLabel}
        variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
        isWrite={isWrite}
        isBusy={isPending}
        onPress={mutate}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />
    </>
  );

  return (
    <Sheet footer={buttons} {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
