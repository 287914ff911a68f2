import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { expectControl } from './screen';

const DEFAULT_POSITION = { pageX: 200, pageY: 400 };

function containsPosition(view, { pageX, pageY }) {
  // A full-screen guard has no width or height.
  const { left, top, width = Infinity, height = Infinity } = StyleSheet.flatten(view.props.style);
  return pageX >= left && pageX < left + width && pageY >= top && pageY < top + height;
}

/** Presses `element` at `position`, unless TapGuard covers it. The test renderer has no hit testing. */
export function tapElement(element, position = DEFAULT_POSITION) {
  const tapGuard = screen.queryByTestId('tap-guard');
  if (!tapGuard || !containsPosition(tapGuard, position)) {
    fireEvent.press(element, { nativeEvent: position });
  }
}

export async function tapButton(name, position) {
  tapElement(await expectControl('button', name), position);
}
