import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setIsOnline } from '../../store/connectivityStore';
import { useToastStore } from '../../store/toastStore';
import { Touchable } from './Touchable';

afterEach(() => {
  screen.unmount();
  setIsOnline(true);
});

test('offline, an enabled child covers the padding, and a press on it shows the reason', () => {
  setIsOnline(false);
  render(<Touchable isWrite onPress={jest.fn()} />);
  const touchTarget = screen.getByRole('button', { disabled: true }).children[0];

  fireEvent.press(touchTarget);

  expect(touchTarget.props).toEqual({ collapsable: false, style: StyleSheet.absoluteFill });
  expect(useToastStore.getState().toast.message).toBe('You can do this when you’re back online.');
});
