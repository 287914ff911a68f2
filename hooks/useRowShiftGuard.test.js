import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { recordTap, stopTapGuard, useGuardedArea } from '../store/tapGuardStore';
import { useRowShiftGuard } from './useRowShiftGuard';

function FocusedScreen({ children }) {
  return <NavigationContext value={{ isFocused: () => true }}>{children}</NavigationContext>;
}

function useGuardedRows(ids) {
  useRowShiftGuard(ids.map((id) => ({ id })));
  return useGuardedArea() !== null;
}

beforeEach(() => {
  stopTapGuard();
  recordTap({ nativeEvent: { pageX: 200, pageY: 400 } });
});

test.each([
  ['removed', ['b'], true],
  ['inserted first', ['c', 'a', 'b'], true],
  ['appended', ['a', 'b', 'c'], false],
])('when a row is %s to give %j, isGuardActive is %s', (_change, ids, expected) => {
  const { result, rerender, unmount } = renderHook(useGuardedRows, {
    initialProps: ['a', 'b'],
    wrapper: FocusedScreen,
  });

  rerender(ids);
  unmount();

  expect(result.current).toBe(expected);
});
