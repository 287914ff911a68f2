import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ROW_LAYOUT, VIEWPORT_LAYOUT } from './listLayout';
import { getTextContent, waitUntil } from './screen';

// A scroll view has no role. Each screen has one that can be pulled to refresh.
function getScrollView() {
  return screen.root.find(
    (element) =>
      element.type === 'RCTScrollView' &&
      element.props.refreshControl &&
      !isHiddenFromAccessibility(element),
  );
}

/** Resolves when the refresh has finished. */
export async function pullToRefresh() {
  const refreshControl = await waitUntil(() => getScrollView().findByProps({ refreshing: false }));
  await fireEvent(refreshControl, 'refresh');
}

export function scrollToRow(rowIndex) {
  fireEvent.scroll(getScrollView(), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_LAYOUT.height },
      contentSize: VIEWPORT_LAYOUT,
      layoutMeasurement: VIEWPORT_LAYOUT,
    },
  });
}

function getRowOffset(element) {
  if (!element) {
    return 0;
  }
  return StyleSheet.flatten(element.props?.style)?.top ?? getRowOffset(element.parent);
}

/** FlashList recycles rows, so their order on screen comes from their offsets, not from the tree. */
export function listRowTexts(pattern) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(getTextContent);
}

/** Scrolls down until `lastText` shows. Returns each text that matched `pattern`, in list order. */
export async function scrollThroughList({ pattern, lastText }) {
  const seenTexts = new Set();
  while (!seenTexts.has(lastText)) {
    const mountedTexts = await waitUntil(() => {
      scrollToRow(Math.max(seenTexts.size - 1, 0));
      const texts = listRowTexts(pattern);
      expect(texts.some((text) => !seenTexts.has(text))).toBe(true);
      return texts;
    });
    expect(mountedTexts).toEqual([...new Set(mountedTexts)]);
    mountedTexts.forEach((text) => seenTexts.add(text));
  }
  return [...seenTexts];
}

export function expectRows(pattern, expectedTexts) {
  return waitUntil(() => expect(listRowTexts(pattern)).toEqual(expectedTexts));
}
