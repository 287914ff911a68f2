import { useHasLargeText } from './fontScale';

/** Renders `children`, a row's icon or avatar, unless its text needs the whole width. */
export function Decoration({ children }) {
  return useHasLargeText() ? null : children;
}
