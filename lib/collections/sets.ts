/** Returns a copy of `set` that contains all of `values` or none of them. */
export function setMembership<Value>(
  set: ReadonlySet<Value>,
  values: Value[],
  isMember: boolean,
): Set<Value> {
  const result = new Set(set);
  for (const value of values) {
    if (isMember) result.add(value);
    else result.delete(value);
  }
  return result;
}
