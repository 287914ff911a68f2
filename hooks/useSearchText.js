import { useDebounce } from 'use-debounce';
import { useServices } from '../context/ServicesContext';

/** Returns the trimmed `inputText` once typing pauses. `durationName` is a key of DURATIONS. */
export function useSearchText(inputText, durationName = 'searchDebounceMs') {
  const { durations } = useServices();
  const [searchText] = useDebounce(inputText.trim(), durations[durationName]);
  return searchText;
}
