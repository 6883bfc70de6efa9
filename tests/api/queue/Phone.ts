import { claimRows, type QueuedClaim } from '../../../repositories/claimRows';
import { ClaimQueue } from '../../../services/claims/ClaimQueue';
import type { Account, Outcome } from '../../../services/claims/queueTypes';
import { findClaim, sendClaim } from '../../../services/claims/sendClaim';

/** One run of the app, or one browser tab. Once it is killed, nothing that it was doing goes any further. */
export class App {
  readonly queue: ClaimQueue;
  isDead = false;
  private timer: { at: number; task: () => void } | undefined;
  private onDeath!: () => void;
  private readonly death = new Promise<void>(resolve => (this.onDeath = resolve));

  constructor(private readonly phone: Phone) {
    this.queue = new ClaimQueue({
      rows: { list: this.mortal(claimRows.list), add: this.mortal(claimRows.add), remove: this.mortal(claimRows.remove) },
      photos: {
        open: this.mortal(async id => phone.photos.get(id) ?? null),
        remove: this.mortal(async id => void phone.photos.delete(id)),
      },
      send: this.mortal(sendClaim),
      find: this.mortal(findClaim),
      now: () => phone.now,
      random: phone.random,
      schedule: (delayMs, task) => {
        this.timer = { at: phone.now + delayMs, task };
        return () => (this.timer = undefined);
      },
      report: error => phone.faults.push(error),
    });
    this.queue.on('settled', (claim, outcome) => phone.outcomes.push([claim, outcome]));
  }

  kill(): void {
    this.isDead = true;
    this.onDeath();
  }

  /** Waits for that work, unless the app dies first. */
  during(work: Promise<void>): Promise<void> {
    return Promise.race([work, this.death]);
  }

  fireTimer(): void {
    if (this.timer && this.timer.at <= this.phone.now) this.timer.task();
  }

  /** The app may die just before or just after anything that it does to storage or the network. */
  private mortal<Args extends unknown[], Result>(act: (...args: Args) => Promise<Result>) {
    const survive = async () => {
      if (this.phone.random() < this.phone.killRate) this.kill();
      if (this.isDead) await new Promise(() => undefined);
    };
    return async (...args: Args) => {
      await survive();
      return this.phone.track(act(...args)).finally(survive);
    };
  }
}

/** What outlives the app: the photos, the stored rows, the account and the clock. */
export class Phone {
  readonly photos = new Map<string, Blob>();
  readonly outcomes: [QueuedClaim, Outcome][] = [];
  readonly faults: unknown[] = [];
  apps: App[] = [];
  now = 0;
  killRate = 0;
  private readonly underWay: Promise<unknown>[] = [];

  constructor(
    readonly random: () => number,
    private account: Account
  ) {}

  /** A request that has left still reaches the server after the app has died. */
  track<Result>(work: Promise<Result>): Promise<Result> {
    this.underWay.push(work);
    return work;
  }

  async open(): Promise<App> {
    const app = new App(this);
    this.apps = [...this.apps.filter(other => !other.isDead), app];
    await app.during(app.queue.setAccount(this.account));
    return app;
  }

  async signIn(account: Account): Promise<void> {
    this.account = account;
    await Promise.all(this.apps.map(app => app.during(app.queue.setAccount(account))));
  }

  async rest(ms = 0): Promise<void> {
    this.now += ms;
    this.apps.forEach(app => app.fireTimer());
    await Promise.all(this.apps.map(app => app.during(app.queue.idle())));
    await Promise.allSettled(this.underWay.splice(0));
  }
}
