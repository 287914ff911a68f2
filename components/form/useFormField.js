import { use, useEffect, useImperativeHandle, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { SPACING } from '../../constants/theme';
import { FieldVisibilityContext } from './Form';
import { FormScrollContext } from './FormScrollContext';

// Fits between the header and the footer of a 568-point window.
const MAX_VISIBLE_HEIGHT = 220;

/** Registers a field of a Form. Focusing it, as an invalid submit does, scrolls it into view. */
export function useFormField({ name, validate, inputRef, isMultiline }) {
  const { getFieldState } = useFormContext();
  const { field, fieldState } = useController({ name, rules: { validate } });
  const { ref: registerFocusTarget, value, onChange } = field;
  const fieldVisibility = use(FieldVisibilityContext);
  const scrollRef = use(FormScrollContext);
  const containerRef = useRef(null);

  useEffect(() => {
    fieldVisibility.set(name, true);
    return () => {
      fieldVisibility.set(name, false);
    };
  }, [fieldVisibility, name]);

  // A field taller than MAX_VISIBLE_HEIGHT scrolls to its end, where the error message is.
  function scrollToField() {
    const scrollView = scrollRef?.current;
    if (scrollView) {
      containerRef.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y, _width, height) => {
        scrollView.scrollTo({ y: Math.max(y - SPACING.lg, y + height - MAX_VISIBLE_HEIGHT, 0) });
      });
    }
  }

  useImperativeHandle(registerFocusTarget, () => ({
    focus() {
      // Focusing a multiline input scrolls to its cursor, which can be far from the error message.
      if (isMultiline && getFieldState(name).invalid) {
        Keyboard.dismiss();
      } else {
        inputRef?.current?.focus();
      }
      // The error message is laid out in the next frame.
      requestAnimationFrame(scrollToField);
    },
  }));

  return { value, onChange, errorMessage: fieldState.error?.message, containerRef };
}
