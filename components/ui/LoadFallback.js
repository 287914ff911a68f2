import { LoadFailure } from './LoadFailure';
import { Skeleton } from './Skeleton';

/** Replaces the data of a `result` that is loading or has failed. */
export function LoadFallback({ result, cardCount = 2, isCompact }) {
  return result.isError ? (
    <LoadFailure result={result} isCompact={isCompact} />
  ) : (
    <Skeleton cardCount={cardCount} />
  );
}
