import { HighlightedText } from '../ui/HighlightedText';

/** The `excerpt` of a `post` that is a search result. */
export function MatchExcerpt({ post: { excerpt, highlightRanges } }) {
  if (!excerpt) {
    return null;
  }
  return (
    <HighlightedText
      variant="bodySmall"
      color="textSecondary"
      text={excerpt}
      ranges={highlightRanges?.excerpt}
    />
  );
}
