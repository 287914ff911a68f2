import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockContext } from '../../context/LockContext';
import { useCloseSheet } from '../../context/SheetContext';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../store/toastStore';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

/**
 * Runs `onConfirm` on confirmation, is locked while it is pending, and shows its error.
 * `successMessage` and `onSuccess` go to useAction.
 *
 * @param {object} props
 * @param {string} [props.message] Names the consequence, unless `children` do.
 * @param {boolean} [props.isWrite] False when `onConfirm` works offline.
 * @param {boolean} [props.isApplied] True once a read shows the change. It turns an error into success.
 */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  successMessage,
  isWrite = true,
  isApplied,
  onConfirm,
  onSuccess,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [error, setError] = useState(null);
  const { runAction, isPending } = useAction(onConfirm, {
    successMessage,
    hasOwnProgress: true,
    onError: setError,
    onSuccess(response) {
      closeSheet();
      onSuccess?.(response);
    },
  });

  const handleLateSuccess = useEffectEvent(() => {
    closeSheet();
    showToast(successMessage);
  });
  useEffect(() => {
    if (error && isApplied) {
      handleLateSuccess();
    }
  }, [error, isApplied]);

  function handleConfirm() {
    setError(null);
    runAction();
  }

  const buttons = (
    <>
      {error && <ErrorNotice error={error} onRetry={handleConfirm} />}
      <Button
        label={confirmLabel}
        variant={sheetProps.tone === 'danger' ? 'danger' : 'primary'}
        isWrite={isWrite}
        isBusy={isPending}
        onPress={handleConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={closeSheet} />
    </>
  );

  return (
    <LockContext value={isPending}>
      <Sheet footer={buttons} {...sheetProps}>
        {message && <Text color="textSecondary">{message}</Text>}
        {children}
      </Sheet>
    </LockContext>
  );
}
