import { useCloseSheet } from '../../context/SheetContext';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';

/** Closes on any of `choices`, which are Button's props. The first is primary; falsy ones are skipped. */
export function ChoiceSheet({ choices, ...sheetProps }) {
  const closeSheet = useCloseSheet();

  function selectChoice(choice) {
    closeSheet();
    choice.onPress?.();
  }

  const buttons = choices
    .filter(Boolean)
    .map((choice, index) => (
      <Button
        key={choice.label}
        variant={index === 0 ? 'primary' : 'secondary'}
        {...choice}
        onPress={() => selectChoice(choice)}
      />
    ));

  return <Sheet footer={buttons} {...sheetProps} />;
}
