import { createContext, use } from 'react';

/** True inside a form or sheet whose request is in flight. It disables Touchable, Input and Sheet. */
export const LockContext = createContext(false);

export function useIsLocked() {
  return use(LockContext);
}
