import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setIsOnline } from '../../store/connectivityStore';
import { startTapGuard, stopTapGuard } from '../../store/tapGuardStore';
import { useToastStore } from '../../store/toastStore';
import { Touchable } from './Touchable';

const TAP_GUARD_MS = 500;

const onPress = jest.fn();

jest.useFakeTimers();

afterEach(() => {
  screen.unmount();
  stopTapGuard();
  setIsOnline(true);
});

test('offline, an enabled child covers the padding, and a press on it shows the reason', () => {
  setIsOnline(false);
  render(<Touchable isWrite onPress={onPress} />);
  const touchTarget = screen.getByRole('button', { disabled: true }).children[0];

  fireEvent.press(touchTarget);

  expect(touchTarget.props).toEqual({ collapsable: false, style: StyleSheet.absoluteFill });
  expect(useToastStore.getState().toast.message).toBe('You can do this when you’re back online.');
});

describe('after a press that starts the tap guard', () => {
  function pressRow(rowKey) {
    screen.rerender(<Touchable key={rowKey} isWrite onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
  }

  beforeEach(() => {
    render(<Touchable key="first" isWrite onPress={() => startTapGuard(TAP_GUARD_MS)} />);
    fireEvent.press(screen.getByRole('button'));
  });

  test('another control ignores a press', () => {
    pressRow('second');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('the same control accepts a press', () => {
    pressRow('first');

    expect(onPress).toHaveBeenCalled();
  });

  test('another control accepts a press once the guard expires', () => {
    act(() => jest.advanceTimersByTime(TAP_GUARD_MS));

    pressRow('second');

    expect(onPress).toHaveBeenCalled();
  });
});
