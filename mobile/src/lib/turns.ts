/** Makes a function that starts each piece of work once the one before has ended, well or badly. */
export function takeTurns() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}

export type InTurn = ReturnType<typeof takeTurns>;
