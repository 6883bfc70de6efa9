/** Over HTTP/1.1 all of a browser's tabs share six connections, so three shown tabs and one hidden may hold theirs. */
const SHOWN_PLACES = 3;

/** A shown tab that finds no place asks without holding. A hidden one waits its turn, since one is enough to fill the tray. */
export async function withHoldingPlace<Answer>(
  { isHidden, signal }: { isHidden: boolean; signal: AbortSignal },
  ask: (mayHold: boolean) => Promise<Answer>
): Promise<Answer> {
  const tryPlace = async (place: number): Promise<Answer> =>
    place > SHOWN_PLACES
      ? ask(false)
      : navigator.locks.request(`changes-${place}`, { ifAvailable: true }, lock => (lock ? ask(true) : tryPlace(place + 1)));
  return isHidden ? navigator.locks.request('changes-hidden', { signal }, () => ask(true)) : tryPlace(1);
}
