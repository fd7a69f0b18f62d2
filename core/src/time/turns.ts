/** Runs the tasks that it is given one after another. */
export function takeTurns(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Never runs `task` twice at once. Calls that arrive during a run share one run after it. */
export function coalesce(task: () => Promise<void>): () => Promise<void> {
  const inTurn = takeTurns();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return task();
    }));
}
