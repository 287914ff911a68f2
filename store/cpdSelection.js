import { useCurrentUser } from './sessionStore';
import { useUserState } from './userStateStore';

/** Returns the `{ period, from, to }` that the user's log shows. Only `custom` has dates. */
export function useCpdSelection() {
  const { regulator } = useCurrentUser();
  const [selection] = useUserState('cpdSelection');
  return selection ?? { period: regulator === 'nmc' ? 'threeYears' : 'oneYear' };
}
