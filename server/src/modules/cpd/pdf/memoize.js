/** Caches the results of `computeValue(key)` until the renderer process exits. */
export function memoizeFunction(computeValue) {
  const valueByKey = new Map();
  return (key) => {
    if (!valueByKey.has(key)) {
      valueByKey.set(key, computeValue(key));
    }
    return valueByKey.get(key);
  };
}
