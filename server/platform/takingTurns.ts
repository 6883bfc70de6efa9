/** Runs the work of each key one piece after another, and that of different keys side by side. */
export function takingTurns() {
  const lastOf = new Map<string, Promise<unknown>>();
  return async <Value>(key: string, work: () => Promise<Value>): Promise<Value> => {
    const turn = Promise.allSettled([lastOf.get(key)]).then(work);
    lastOf.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastOf.get(key) === turn) lastOf.delete(key);
    }
  };
}
