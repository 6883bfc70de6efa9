import { randomUUID } from 'node:crypto';
import { addDays, addMonths, dateIn, instantAt } from '../../../domain/common/time';
import type { Standing } from '../../../domain/points/points';
import { type Tier, TIER_MONTHS, tierFor } from '../../../domain/points/tiers';
import type { Programme } from '../../platform/context/programme';
import { refusal } from '../../platform/refusals/Refusal';
import type { LotRow, TxnRow } from './tables';

export interface AccountState extends Standing {
  memberId: string;
  lastSeq: number;
  lastPostedAt: string | null;
  /** Soonest-expiring first: those that have lapsed or stopped qualifying, and as many of the others as the posting needs. */
  lots: LotRow[];
}

type Entry = Pick<TxnRow, 'type' | 'points'> & Partial<Pick<TxnRow, 'refType' | 'refId' | 'title' | 'mallId' | 'shortfall' | 'expiresAt'>>;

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

  get standing(): Standing {
    const { balance, pointsEarned12m } = this.state;
    return { balance, pointsEarned12m, tier: tierFor(pointsEarned12m, this.programme.limits.tierThresholds) };
  }

  /** Each day's lapsed points get one row, dated the midnight they lapsed at, so the ledger is the same however late this runs. */
  expire(at: Date): void {
    const today = dateIn(at, this.programme.timeZone);
    for (const lot of this.state.lots) if (lot.qualifiesUntil !== null && lot.qualifiesUntil < today) this.stopQualifying(lot);
    const lapsedByDate = new Map<string, number>();
    for (const lot of this.state.lots.filter(({ isOpen, expiresAt }) => isOpen && expiresAt < today)) {
      if (lot.remaining > 0) lapsedByDate.set(lot.expiresAt, (lapsedByDate.get(lot.expiresAt) ?? 0) + lot.remaining);
      this.touchedLots.add(Object.assign(lot, { lapsed: lot.remaining, remaining: 0, isOpen: false }));
    }
    for (const [expiresAt, points] of lapsedByDate) {
      this.post({ type: 'expire', points: -points, expiresAt }, instantAt(addDays(expiresAt, 1), '00:00', this.programme.timeZone));
    }
  }

  /** `qualifying` of the points count toward the tier. */
  credit(entry: Entry, at: Date, qualifying = 0): TxnRow {
    const today = dateIn(at, this.programme.timeZone);
    const expiresAt = addMonths(today, this.programme.limits.pointLifeMonths);
    const row = this.post({ ...entry, expiresAt }, at);
    const lot = {
      txnId: row.id,
      memberId: row.memberId,
      seq: row.seq,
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
    return row;
  }

  /** `entry.points` is negative. */
  debit(entry: Entry, at: Date): TxnRow {
    const shortfall = -entry.points - this.state.balance;
    if (shortfall > 0) throw tooFewPoints(shortfall);
    this.take(-entry.points, this.state.lots);
    return this.post(entry, at);
  }

  /** Takes from the receipt's own lot first, so that the member's other points keep their dates. */
  reverse(earning: TxnRow, at: Date): TxnRow {
    const lot = this.state.lots.find(({ txnId }) => txnId === earning.id);
    if (!lot) throw new Error(`The lot of row ${earning.id} is missing`);
    const owed = earning.points - lot.lapsed;
    const taken = Math.min(owed, this.state.balance);
    this.take(taken, [lot, ...this.state.lots]);
    this.stopQualifying(lot);
    this.touchedLots.add(Object.assign(lot, { qualifying: 0 }));
    return this.post({ type: 'adjust', points: 0 - taken, shortfall: owed - taken, refType: 'receipt', refId: earning.refId }, at);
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
    const { type, points, refType = null, refId = null, title = null, mallId = null, shortfall = 0, expiresAt = null } = entry;
    const position = { id: randomUUID(), memberId: this.memberId, seq: ++state.lastSeq, balanceAfter: state.balance, createdAt };
    const row = { ...position, type, points, refType, refId, title, mallId, shortfall, expiresAt };
    this.newRows.push(row);
    return row;
  }
}
