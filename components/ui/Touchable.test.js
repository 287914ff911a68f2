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

test.each([
  ['button', 0, 0],
  ['button', TAP_GUARD_MS, 1],
  ['switch', 0, 1],
])(
  'a %s pressed %i ms into the tap guard calls onPress %i times',
  (role, elapsedMs, expectedCount) => {
    startTapGuard(TAP_GUARD_MS);
    render(<Touchable role={role} isWrite onPress={onPress} />);
    act(() => jest.advanceTimersByTime(elapsedMs));

    fireEvent.press(screen.getByRole(role));

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);
