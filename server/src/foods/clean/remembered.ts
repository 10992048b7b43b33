const MOST_REMEMBERED = 100_000;

/** Makers, words and measures repeat from row to row, and cleaning one is not cheap. */
export function remembered<Result>(clean: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  function lookUp(text: string) {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size === MOST_REMEMBERED) results.clear();
    const result = clean(text);
    results.set(text, result);
    return result;
  }
  // Comparing with the last text is quicker than hashing it.
  let lastText: string | undefined;
  let lastResult: Result;
  return (text) => {
    if (text !== lastText) [lastResult, lastText] = [lookUp(text), text];
    return lastResult;
  };
}
