/** Caches every result of `compute`. The supported range bounds the number of keys. */
export function memoize<Value>(compute: (key: number) => Value): (key: number) => Value {
  const cache = new Map<number, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
