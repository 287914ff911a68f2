import { createContext, use } from 'react';

export const OpenSheetContext = createContext(null);
export const CloseSheetContext = createContext(null);
export const SheetInputContext = createContext(null);

/**
 * Returns `openSheet(element)`, which shows the element above the screen and any open sheet, and
 * returns a function that closes it. The element keeps the props that it was opened with.
 */
export function useOpenSheet() {
  return use(OpenSheetContext);
}

/** Returns a function that closes the sheet in which it is called. */
export function useCloseSheet() {
  return use(CloseSheetContext);
}

/** Returns `{ getValues, setValues }`. A sheet with values reopens when its route regains focus. */
export function useSheetInput() {
  return use(SheetInputContext);
}
