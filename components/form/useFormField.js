import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { SPACING } from '../../constants/theme';
import { FormScrollContext } from './FormScrollContext';

/** Registers a field. Focusing it, as an invalid submit does, also scrolls it into view. */
export function useFormField({ name, validate, inputRef }) {
  const { field, fieldState } = useController({ name, rules: { validate } });
  const { ref: registerFocusTarget, value, onChange } = field;
  const scrollRef = use(FormScrollContext);
  const containerRef = useRef(null);

  function scrollToField() {
    const scrollView = scrollRef?.current;
    if (scrollView) {
      containerRef.current.measureLayout(scrollView.getInnerViewRef(), (_left, top) => {
        scrollView.scrollTo({ y: Math.max(top - SPACING.lg, 0) });
      });
    }
  }

  useImperativeHandle(registerFocusTarget, () => ({
    focus() {
      scrollToField();
      inputRef?.current.focus();
    },
  }));

  return { value, onChange, errorMessage: fieldState.error?.message, containerRef };
}
