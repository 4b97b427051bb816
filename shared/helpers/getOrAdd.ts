/** The value at `key`, made and kept first if there is none. */
export function getOrAdd<K, V>(
  map: Map<K, V>,
  key: K,
  make: () => NoInfer<V>,
): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}
