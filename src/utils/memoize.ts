/** Works each key out once, and keeps the result for as long as it is kept. */
export const memoize = <Key, Result>(
  workOut: (key: Key) => Result,
): ((key: Key) => Result) => {
  const results = new Map<Key, Result>();
  return (key) => {
    if (!results.has(key)) results.set(key, workOut(key));
    return results.get(key) as Result;
  };
};
