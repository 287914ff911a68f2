import { useTranslation } from 'react-i18next';
import { useCloseSheet, useOpenSheet } from '../../context/SheetContext';
import { ActionRow } from '../ui/ActionRow';
import { Column } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Sheet } from './Sheet';

function MenuSheet({ title, actions }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();

  function selectAction(action) {
    closeSheet();
    action.onPress();
  }

  return (
    <Sheet title={title}>
      <Column>
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => selectAction(action)} />
        ))}
        <ActionRow icon="close" label={t('common.cancel')} onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}

/** Opens a menu of `actions`, each of which is ActionRow's props. Falsy elements are skipped. */
export function MenuButton({ title, actions, ...props }) {
  const openSheet = useOpenSheet();
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) {
    return null;
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={title}
      onPress={() => openSheet(<MenuSheet title={title} actions={availableActions} />)}
      {...props}
    />
  );
}
