import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { DAILY_LIMIT_CODE, STORAGE_BOUNDS } from '../../domain/claims/claim';
import type { Receipt } from '../../domain/claims/receipt';
import { MINUTE_MS } from '../../domain/common/time';
import type { QueuedClaim } from '../../repositories/claimRows';
import { type ApiError, asApiError } from '../api/ApiError';
import type { Account, Outcome, QueuePorts, QueueState, Setback } from './queueTypes';

export const FIRST_DELAY_MS = 2_000;
export const LONGEST_DELAY_MS = 5 * MINUTE_MS;

const EMPTY: QueueState = { claims: [], setbacks: {}, upload: null };

/**
 * Uploads one account's claims, one at a time. Each claim is a stored row that is written once and removed on the API's own answer.
 * Storage is the truth and the store mirrors it, so a kill at any moment, or a second browser tab, at worst repeats a request, which
 * its idempotency key makes harmless.
 */
export class ClaimQueue extends EventEmitter<{ settled: [claim: QueuedClaim, outcome: Outcome] }> {
  readonly store = createStore<QueueState>(() => EMPTY);
  private account: Account | null = null;
  private lastChange: Promise<unknown> = Promise.resolve();
  private running: Promise<void> | null = null;
  private sending: AbortController | undefined;
  private cancelTimer: (() => void) | undefined;
  /** The claim that the member is watching, which goes before older ones. */
  private urgentId: string | undefined;
  /** An upload and a look for it may both bring the answer, which is announced once. */
  private readonly answeredIds = new Set<string>();
  private looking: Promise<unknown> | null = null;

  constructor(private readonly ports: QueuePorts) {
    super();
  }

  async setAccount(account: Account | null): Promise<void> {
    this.sending?.abort();
    this.store.setState(account?.memberId === this.account?.memberId ? { setbacks: {} } : EMPTY);
    this.account = account;
    await this.reload();
  }

  /** Resolves once the claim is stored, and rejects if it could not be. Nothing is sent before then. */
  async add(claim: QueuedClaim): Promise<void> {
    await this.change(() => this.ports.rows.add(claim));
    this.retry(claim.id);
  }

  /** A claim that turns out to have arrived is settled instead. */
  async discard(claim: QueuedClaim): Promise<void> {
    if (await this.lookFor(claim)) return;
    this.stopSending(claim);
    await this.change(() => this.ports.rows.remove(claim));
    await this.ports.photos.remove(claim.photo.id).catch(this.ports.report);
  }

  /** Takes in what is stored, as after a change by another tab. */
  async reload(): Promise<void> {
    await this.change(async () => undefined).catch(this.ports.report);
    this.run();
  }

  /** Tries this claim now, whatever it was waiting for. */
  retry(id: string): void {
    this.urgentId = id;
    this.makeDue((_setback, other) => other === id);
  }

  /** Cuts the backoff short, because the connection may be back. A wait that the server asked for stands. */
  wake(): void {
    this.makeDue(isUnanswered);
  }

  /** Asks after each claim that was sent and not answered. The question is small, and gets through where the photo may not. */
  async lookForArrivals(): Promise<void> {
    const { claims, setbacks, upload } = this.store.getState();
    const unanswered = claims.filter(({ id }) => isUnanswered(setbacks[id]) || upload?.id === id);
    await (this.looking ??= Promise.allSettled(unanswered.map(claim => this.lookFor(claim))).finally(() => (this.looking = null)));
  }

  /** Resolves once nothing is being sent. */
  async idle(): Promise<void> {
    while (this.running) await this.running;
  }

  /** Whether the server is known to have answered it. */
  private async lookFor(claim: QueuedClaim): Promise<boolean> {
    const token = this.account?.token;
    const outcome = token && (await outcomeOf(this.ports.find(claim, token)).catch(() => null));
    if (!outcome || ('refusal' in outcome && outcome.refusal.status === 404)) return false;
    await this.removeAnswered(claim, outcome);
    this.stopSending(claim);
    return true;
  }

  private stopSending({ id }: QueuedClaim): void {
    if (this.store.getState().upload?.id === id) this.sending?.abort();
  }

  private makeDue(matches: (setback: Setback, id: string) => boolean): void {
    for (const [id, setback] of Object.entries(this.store.getState().setbacks)) {
      if (matches(setback, id)) this.setBack(id, { ...setback, dueAt: 0 });
    }
    this.run();
  }

  private setBack(id: string, setback: Setback): void {
    this.store.setState(({ setbacks }) => ({ setbacks: { ...setbacks, [id]: setback } }));
  }

  /** Writes run in order, each followed by a read of the account's rows. */
  private change(write: () => Promise<void>): Promise<void> {
    const done = this.lastChange.then(async () => {
      await write();
      const memberId = this.account?.memberId;
      const claims = memberId ? await this.ports.rows.list(memberId) : [];
      if (memberId === this.account?.memberId) this.store.setState({ claims: claims.sort((a, b) => a.queuedAt - b.queuedAt) });
    });
    this.lastChange = done.catch(() => undefined);
    return done;
  }

  private run(): void {
    if (this.running) return;
    this.cancelTimer?.();
    const account = this.account;
    const { claims, setbacks } = this.store.getState();
    if (!account?.token || claims.length === 0) return;

    const now = this.ports.now();
    const waitFor = ({ id }: QueuedClaim) => (setbacks[id]?.dueAt ?? 0) - now;
    const due = claims.filter(claim => waitFor(claim) <= 0);
    const next = due.find(({ id }) => id === this.urgentId) ?? due[0];
    if (!next) {
      this.cancelTimer = this.ports.schedule(Math.min(LONGEST_DELAY_MS, ...claims.map(waitFor)), () => this.run());
      return;
    }
    this.urgentId = undefined;
    this.running = this.attempt(next, account, account.token).finally(() => {
      this.running = null;
      this.store.setState({ upload: null });
      this.run();
    });
  }

  private async attempt(claim: QueuedClaim, account: Account, token: string): Promise<void> {
    const { signal } = (this.sending = new AbortController());
    const onProgress = (progress: number) => signal.aborted || this.store.setState({ upload: { id: claim.id, progress } });
    try {
      const photo = await this.ports.photos.open(claim.photo.id);
      if (!photo) return await this.missPhoto(claim);
      onProgress(0);
      await this.removeAnswered(claim, await outcomeOf(this.ports.send(claim, { photo, token, signal, onProgress })));
    } catch (error) {
      if (this.account === account) this.setBack(claim.id, this.setbackAfter(claim, asApiError(error)));
    }
  }

  private async removeAnswered(claim: QueuedClaim, outcome: Outcome): Promise<void> {
    await this.change(async () => {
      await this.ports.rows.remove(claim);
      if (claim.memberId !== this.account?.memberId || this.answeredIds.has(claim.id)) return;
      this.answeredIds.add(claim.id);
      this.emit('settled', claim, outcome);
    });
    // A refused claim may yet be corrected, so its photo is left to the sweep.
    if ('receipt' in outcome) await this.ports.photos.remove(claim.photo.id).catch(this.ports.report);
  }

  /** Usually another tab has just uploaded the claim, and its row is gone too. */
  private async missPhoto({ id }: QueuedClaim): Promise<void> {
    await this.change(async () => undefined);
    this.setBack(id, { cause: 'photo_lost', failures: 0, dueAt: Infinity });
  }

  private setbackAfter({ id }: QueuedClaim, error: ApiError): Setback {
    const failures = (this.store.getState().setbacks[id]?.failures ?? 0) + 1;
    // Jitter keeps a mall's phones from all coming back in the same second.
    const backoffMs = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (failures - 1)) * (1 - this.ports.random() / 4);
    return { cause: causeOf(error), failures, dueAt: this.ports.now() + Math.max(backoffMs, retryAfterMs(error) ?? 0) };
  }
}

function retryAfterMs({ refusal }: ApiError): number | null {
  return typeof refusal?.retryAfterSeconds === 'number' ? refusal.retryAfterSeconds * 1000 : null;
}

function causeOf(error: ApiError): Setback['cause'] {
  const bound = STORAGE_BOUNDS.find(name => name === error.refusal?.bound);
  if (error.code === DAILY_LIMIT_CODE) return bound ? `too_many_${bound}` : 'daily_limit';
  if (retryAfterMs(error) !== null) return 'asked_to_wait';
  return error.kind === 'server' || error.kind === 'no_room' ? 'server_failed' : 'no_answer';
}

/** A failure may be a proxy's, after the claim has arrived. */
const isUnanswered = (setback?: Setback) => setback?.cause === 'no_answer' || setback?.cause === 'server_failed';

const isLastWord = (error: ApiError) => error.isFinal && retryAfterMs(error) === null;

/** Rejects unless the API itself answered for good. */
const outcomeOf = (answer: Promise<Receipt>) =>
  answer.then(
    (receipt): Outcome => ({ receipt }),
    (error: ApiError) => (isLastWord(asApiError(error)) ? { refusal: error } : Promise.reject(error))
  );
