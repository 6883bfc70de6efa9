import { randomUUID } from 'node:crypto';
import { sum } from '../../../domain/common/sum';
import { addDays, addMonths, dateIn, instantAt } from '../../../domain/common/time';
import type { Earning } from '../../../domain/points/earning';
import type { Standing } from '../../../domain/points/points';
import { type Tier, TIER_MONTHS, tierFor } from '../../../domain/points/tiers';
import type { Programme } from '../../platform/context/programme';
import { single } from '../../platform/database/Database';
import { refusal } from '../../platform/refusals/Refusal';
import { type Debt, GIVEN_BACK, type LotRow, MAX_SKEW_MS, type TxnRow } from './tables';

export interface AccountState extends Standing {
  memberId: string;
  lastSeq: number;
  lastPostedAt: string | null;
  /** Soonest-expiring first: those that have lapsed or stopped qualifying, and as many of the others as the posting needs. */
  lots: LotRow[];
}

const BLANK_ENTRY = {
  refType: null,
  refId: null,
  refPart: '',
  title: null,
  shortfall: 0,
  debtChange: 0,
  debtorId: null,
  repaid: 0,
  expiresAt: null,
};

type Entry = Pick<TxnRow, 'type' | 'points' | 'mallId'> & Partial<Pick<TxnRow, keyof typeof BLANK_ENTRY>>;

export type Earned = Omit<Earning, 'bonuses'>;

/** An expiry that was posted, or a credit that stopped counting toward the tier, before its last day had passed. */
export interface EarlyLapse {
  kind: 'points' | 'tier';
  txnId: string;
  points: number;
  mallId: string;
  lastDay: string;
}

const tooFewPoints = (shortfall: number) => refusal(409, 'insufficient_points').with({ shortfall });

/** The ledger's arithmetic for one member, in memory. It collects the rows and lots that `saveAccounts` then writes. */
export class Account {
  readonly memberId: string;
  readonly storedTier: Tier;
  readonly newRows: TxnRow[] = [];
  readonly touchedLots = new Set<LotRow>();

  constructor(
    private readonly state: AccountState,
    private readonly programme: Programme
  ) {
    this.memberId = state.memberId;
    this.storedTier = state.tier;
  }

  /** Of a member who is not stored yet. */
  static empty(memberId: string, programme: Programme): Account {
    return new Account({ memberId, balance: 0, pointsEarned12m: 0, tier: 'silver', lastSeq: 0, lastPostedAt: null, lots: [] }, programme);
  }

  get standing(): Standing {
    const { balance, pointsEarned12m } = this.state;
    return { balance, pointsEarned12m, tier: tierFor(pointsEarned12m, this.programme.limits.tierThresholds) };
  }

  /** Each day's lapsed points get a row per mall, dated the midnight they lapsed at, so the ledger is the same however late this runs. */
  expire(at: Date): void {
    const today = dateIn(at, this.programme.timeZone);
    if (Date.parse(this.state.lastPostedAt ?? '') - at.getTime() > MAX_SKEW_MS) this.state.lastPostedAt = null;
    for (const lot of this.state.lots) if (lot.qualifiesUntil !== null && lot.qualifiesUntil < today) this.stopQualifying(lot);
    const lapsed: { expiresAt: string; mallId: string; points: number }[] = [];
    for (const lot of this.state.lots.filter(({ isOpen, expiresAt }) => isOpen && expiresAt < today)) {
      const { expiresAt, mallId, remaining } = lot;
      const sameRow = lapsed.find(row => row.expiresAt === expiresAt && row.mallId === mallId);
      if (sameRow) sameRow.points -= remaining;
      else if (remaining > 0) lapsed.push({ expiresAt, mallId, points: -remaining });
      this.touchedLots.add(Object.assign(lot, { lapsed: remaining, remaining: 0, isOpen: false }));
    }
    for (const row of lapsed) this.post({ ...row, type: 'expire' }, instantAt(addDays(row.expiresAt, 1), '00:00', this.programme.timeZone));
  }

  /** `qualifying` of the points count toward the tier. The new points pay off `debts` first, each in a row of its own, and lower them. */
  credit(entry: Entry, at: Date, debts: Debt[], qualifying = 0): TxnRow {
    const today = dateIn(at, this.programme.timeZone);
    const expiresAt = entry.expiresAt ?? addMonths(today, this.programme.limits.pointLifeMonths);
    const row = this.post({ ...entry, expiresAt }, at);
    const lot = {
      txnId: row.id,
      memberId: row.memberId,
      seq: row.seq,
      mallId: row.mallId,
      expiresAt,
      remaining: row.points,
      lapsed: 0,
      qualifying,
      qualifiesUntil: qualifying > 0 ? addMonths(today, TIER_MONTHS) : null,
      isOpen: true,
    };
    this.state.lots.push(lot);
    this.touchedLots.add(lot);
    this.state.pointsEarned12m += qualifying;
    for (const debt of debts) {
      const points = Math.min(debt.points, lot.remaining);
      if (points === 0) continue;
      debt.points -= points;
      this.take(points, [lot]);
      this.post({ type: 'adjust', points: -points, mallId: row.mallId, debtChange: -points, debtorId: debt.memberId }, at);
      row.repaid += points;
    }
    return row;
  }

  /** `entry.points` is negative. Given malls, it takes only points that were earned there, in their order. */
  debit(entry: Entry, at: Date, fromMallIds?: string[]): TxnRow {
    const shortfall = -entry.points - this.state.balance;
    if (shortfall > 0) throw tooFewPoints(shortfall);
    const lots = fromMallIds?.flatMap(from => this.state.lots.filter(({ mallId }) => mallId === from)) ?? this.state.lots;
    const held = sum(lots.map(({ remaining }) => remaining));
    if (fromMallIds && held < -entry.points) throw refusal(409, 'earned_elsewhere', held);
    this.take(-entry.points, lots);
    return this.post(entry, at);
  }

  /**
   * Brings a receipt, whose rows so far are `rows`, down to what it still earns. Points that lapsed unspent are not taken again.
   * Its own lots give first, so that the member's other points keep their dates, and what the balance lacks becomes debt.
   */
  reverse(rows: TxnRow[], left: Earned, reference: Pick<Entry, 'refType' | 'refId' | 'refPart' | 'mallId'>, at: Date): TxnRow {
    const ownLots = this.state.lots.filter(({ txnId }) => rows.some(({ id }) => id === txnId));
    const gained = sum(rows.map(({ points, shortfall }) => points - shortfall)) - sum(ownLots.map(({ lapsed }) => lapsed));
    const owed = Math.max(0, gained - left.points);
    const taken = Math.min(owed, this.state.balance);
    this.take(taken, [...ownLots, ...this.state.lots]);
    this.leaveQualifying(left.tierPoints, ownLots);
    const shortfall = owed - taken;
    const debt = shortfall > 0 && { shortfall, debtChange: shortfall, debtorId: this.memberId };
    return this.post({ ...reference, ...debt, type: 'adjust', points: 0 - taken }, at);
  }

  /** The points come back in a row of their own, with the last day that they had. */
  undoLapse({ kind, txnId, points, mallId, lastDay }: EarlyLapse, at: Date, debts: Debt[]): void {
    if (kind === 'points')
      return void this.credit({ type: 'adjust', points, mallId, expiresAt: lastDay, refPart: GIVEN_BACK + txnId }, at, debts);
    const lot = single(this.state.lots.filter(own => own.txnId === txnId));
    this.state.pointsEarned12m += lot.qualifying;
    this.touchedLots.add(Object.assign(lot, { qualifiesUntil: lastDay }));
  }

  private leaveQualifying(points: number, lots: LotRow[]): void {
    let left = points;
    for (const lot of lots) {
      const qualifying = Math.min(left, lot.qualifying);
      left -= qualifying;
      if (lot.qualifiesUntil !== null) this.state.pointsEarned12m -= lot.qualifying - qualifying;
      this.touchedLots.add(Object.assign(lot, { qualifying, qualifiesUntil: qualifying > 0 ? lot.qualifiesUntil : null }));
    }
  }

  private stopQualifying(lot: LotRow): void {
    if (lot.qualifiesUntil !== null) this.state.pointsEarned12m -= lot.qualifying;
    this.touchedLots.add(Object.assign(lot, { qualifiesUntil: null }));
  }

  private take(points: number, lots: LotRow[]): void {
    let left = points;
    for (const lot of lots) {
      const part = Math.min(left, lot.remaining);
      if (part === 0) continue;
      lot.remaining -= part;
      left -= part;
      this.touchedLots.add(lot);
    }
    if (left > 0) throw new Error(`The lots of member ${this.memberId} hold less than the balance`);
  }

  private post(entry: Entry, at: Date): TxnRow {
    const { state } = this;
    // Nodes' clocks differ a little, and the history must read in the order it was posted.
    const createdAt = new Date(Math.max(at.getTime(), Date.parse(state.lastPostedAt ?? '') || 0));
    state.lastPostedAt = createdAt.toISOString();
    state.balance += entry.points;
    const position = { id: randomUUID(), memberId: this.memberId, seq: ++state.lastSeq, balanceAfter: state.balance, createdAt };
    // V8 is slow to spread several objects into one, which a large import feels.
    const row = Object.assign(position, BLANK_ENTRY, entry);
    this.newRows.push(row);
    return row;
  }
}
