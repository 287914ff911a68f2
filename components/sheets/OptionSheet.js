import { useCloseSheet } from '../../context/SheetContext';
import { RadioRow } from '../ui/ActionRow';
import { Column } from '../ui/Flex';
import { Sheet } from './Sheet';

/** Picks one of `options`, each `{ value, label }`. */
export function OptionSheet({ title, options, value, onChange }) {
  const closeSheet = useCloseSheet();

  function selectOption(option) {
    closeSheet();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onCancel={closeSheet}>
      <Column role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
