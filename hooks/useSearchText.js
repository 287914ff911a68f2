import { useDebounce } from 'use-debounce';

const SEARCH_DEBOUNCE_MS = 250;

/** Returns the trimmed `inputText` once typing pauses. */
export function useSearchText(inputText) {
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DEBOUNCE_MS);
  return searchText;
}
