import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { DURATIONS } from '../constants/durations';
import { ServicesContext } from '../context/ServicesContext';
import { stopTapGuard, useIsTapBlocked } from '../store/tapGuardStore';
import { useRowShiftGuard } from './useRowShiftGuard';

function FocusedScreen({ children }) {
  return (
    <ServicesContext value={{ durations: DURATIONS }}>
      <NavigationContext value={{ isFocused: () => true }}>{children}</NavigationContext>
    </ServicesContext>
  );
}

function useGuardedRows(ids) {
  useRowShiftGuard(ids.map((id) => ({ id })));
  return useIsTapBlocked();
}

afterEach(stopTapGuard);

test.each([
  ['removed', ['b'], true],
  ['inserted first', ['c', 'a', 'b'], true],
  ['appended', ['a', 'b', 'c'], false],
])('when a row is %s to give %j, isTapBlocked is %s', (_change, ids, expected) => {
  const { result, rerender, unmount } = renderHook(useGuardedRows, {
    initialProps: ['a', 'b'],
    wrapper: FocusedScreen,
  });

  rerender(ids);
  unmount();

  expect(result.current).toBe(expected);
});
