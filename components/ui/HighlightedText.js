import { useAppearance } from '../../context/AppearanceContext';
import { replaceLineBreaks, splitByRanges } from '../../utils/text';
import { Text } from './Text';

export function HighlightedText({ text, ranges = [], variant, color }) {
  const { colors } = useAppearance();

  function renderSegment({ text: segmentText, range }) {
    if (!range) {
      return replaceLineBreaks(segmentText);
    }
    return (
      <Text
        key={range.start}
        variant={variant}
        isBold={variant !== 'cardTitle'}
        style={{ backgroundColor: colors.warningSoft }}
      >
        {segmentText}
      </Text>
    );
  }

  return (
    <Text variant={variant} color={color}>
      {splitByRanges(text, ranges).map(renderSegment)}
    </Text>
  );
}
