/** Asks, saying whether the request may be held open. A phone runs one copy of the app, which always may. */
export const withHoldingPlace = <Answer>(_tab: { isHidden: boolean; signal: AbortSignal }, ask: (mayHold: boolean) => Promise<Answer>) =>
  ask(true);
