import { cleanup, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useHasLargeText, useMaxFontScale } from './fontScale';

function setWindow(dimensions) {
  Dimensions.set({ window: { ...Dimensions.get('window'), ...dimensions } });
}

afterEach(cleanup);

it.each([
  { width: 280, expected: 1 },
  { width: 360, expected: 1.2 },
  { width: 800, expected: MAX_BAR_FONT_SCALE },
])('useMaxFontScale(300) returns $expected when width is $width', ({ width, expected }) => {
  setWindow({ width });

  const { result } = renderHook(() => useMaxFontScale(300));

  expect(result.current).toBe(expected);
});

it.each([
  { width: 320, fontScale: 1.3, expected: false },
  { width: 320, fontScale: 2, expected: true },
  { width: 800, fontScale: 2, expected: false },
])(
  'useHasLargeText returns $expected when width is $width and fontScale is $fontScale',
  ({ expected, ...dimensions }) => {
    setWindow(dimensions);

    const { result } = renderHook(useHasLargeText);

    expect(result.current).toBe(expected);
  },
);
