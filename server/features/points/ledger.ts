import { and, eq, sql } from 'drizzle-orm';
import type { NoteCode, StaffReason } from '../../../domain/claims/rejection';
import { sum } from '../../../domain/common/sum';
import type { Bonus } from '../../../domain/points/earning';
import { MAX_BALANCE, type Standing, type TxnRefType } from '../../../domain/points/points';
import type { Tier } from '../../../domain/points/tiers';
import type { Context } from '../../platform/context/Context';
import { type Database, single } from '../../platform/database/Database';
import { firstOrNotFound, refusal } from '../../platform/refusals/Refusal';
import { addMembers, type MemberDetails } from '../members/imported';
import { lockMember } from '../members/members';
import { Account, type EarlyLapse, type Earned } from './Account';
import { lockDebts, markAnnounced, type Needs, openAccounts, saveAccounts, writeAccounts } from './accountStore';
import { announceExpiry } from './notices';
import { debtorsAmong } from './standing';
import { BONUS, type Debt, OPENING, pointNotes, pointTxns, type TxnRow } from './tables';

// The only writer of points. Each posting locks the member itself, and first posts whatever has lapsed.

export interface Posted extends Standing {
  previousTier: Tier;
  txn: TxnRow;
}

interface Posting {
  memberId: string;
  at: Date;
  needs?: Needs;
  reason?: StaffReason<NoteCode>;
}

type Change = (account: Account) => TxnRow | Promise<TxnRow>;

/** Nothing more is written about a member whose data has been erased. */
const addNote = (tx: Database, txn: TxnRow, { preset, typed }: StaffReason<NoteCode>) =>
  tx.execute(sql`
    insert into ${pointNotes} (txn_id, member_id, preset, reason)
    select ${txn.id}::uuid, id, ${preset}, ${typed} from members where id = ${txn.memberId} and erased_at is null`);

async function post(tx: Database, ctx: Context, { memberId, at, needs, reason }: Posting, change: Change) {
  const account = firstOrNotFound(await openAccounts(tx, ctx, [memberId], at, needs));
  const previousTier = account.standing.tier;
  const txn = await change(account);
  await saveAccounts(tx, ctx, [account]);
  if (reason) await addNote(tx, txn, reason);
  return { ...account.standing, previousTier, txn };
}

interface ReceiptEarning extends Earned {
  memberId: string;
  mallId: string;
  receiptId: string;
  bonuses?: Pick<Bonus, 'promoId' | 'title' | 'points'>[];
}

/** The base points and each bonus get a row of their own. `repaid` is the part of them all that paid off debt. */
export async function postEarning(tx: Database, ctx: Context, earning: ReceiptEarning): Promise<Posted & { repaid: number }> {
  const { memberId, mallId, receiptId, points, tierPoints, bonuses = [] } = earning;
  const at = ctx.now();
  const entry = { type: 'earn', mallId, refType: 'receipt', refId: receiptId } as const;
  const rows: TxnRow[] = [];
  const posted = await post(tx, ctx, { memberId, at }, async account => {
    const debts = await lockDebts(tx, { memberId });
    rows.push(account.credit({ ...entry, points: points - sum(bonuses.map(bonus => bonus.points)) }, at, debts, tierPoints));
    for (const { promoId, title, points } of bonuses) {
      if (points > 0) rows.push(account.credit({ ...entry, points, title, refPart: BONUS + promoId }, at, debts));
    }
    return single(rows);
  });
  return { ...posted, repaid: sum(rows.map(({ repaid }) => repaid)) };
}

export interface Spending {
  memberId: string;
  points: number;
  refId: string;
  refType: Exclude<TxnRefType, 'receipt'>;
  title: string;
  mallId: string;
}

/** Refuses with 409 `insufficient_points` and the `shortfall`. */
export function postSpending(tx: Database, ctx: Context, { memberId, points, ...reward }: Spending): Promise<Posted> {
  const at = ctx.now();
  return post(tx, ctx, { memberId, at, needs: { points } }, account => account.debit({ ...reward, type: 'redeem', points: -points }, at));
}

interface Adjustment {
  memberId: string;
  mallId: string;
  points: number;
  reason: string;
  /** The malls whose points may be taken off. By default, its own. */
  fromMallIds?: string[];
}

/** Goodwill, or a correction. Points taken off must be there to take. */
export function postAdjustment(
  tx: Database,
  ctx: Context,
  { memberId, mallId, points, reason, fromMallIds = [mallId] }: Adjustment
): Promise<Posted> {
  const at = ctx.now();
  const entry = { type: 'adjust', points, mallId } as const;
  // Every lot, since the first ones may be other malls'.
  const needs = { points: points < 0 ? MAX_BALANCE : 0 };
  return post(tx, ctx, { memberId, at, reason: { preset: null, typed: reason }, needs }, async account => {
    if (points < 0) return account.debit(entry, at, fromMallIds);
    if (account.standing.balance + points > MAX_BALANCE) throw refusal(409, 'balance_limit', MAX_BALANCE);
    return account.credit(entry, at, await lockDebts(tx, { memberId }));
  });
}

interface Reversal {
  memberId: string;
  receiptId: string;
  reason: StaffReason<NoteCode>;
  /** For a partial refund: all that has been refunded by now, and what the rest of the receipt earns. */
  refund?: { refundedIdr: number; left: Earned };
}

const NOTHING: Earned = { points: 0, tierPoints: 0 };

/** The answer's `txn` holds the points taken back and the shortfall. The database refuses the same reversal a second time. */
export async function postReversal(tx: Database, ctx: Context, { memberId, receiptId, reason, refund }: Reversal): Promise<Posted> {
  await lockMember(tx, memberId);
  const rows = await tx
    .select()
    .from(pointTxns)
    .where(and(eq(pointTxns.refType, 'receipt'), eq(pointTxns.refId, receiptId), eq(pointTxns.memberId, memberId)));
  const { mallId } = firstOrNotFound(rows);
  const at = ctx.now();
  const needs = { points: sum(rows.map(({ points }) => points)), txnIds: rows.map(({ id }) => id) };
  const reference = { mallId, refType: 'receipt', refId: receiptId, refPart: refund ? `refund:${refund.refundedIdr}` : '' } as const;
  return post(tx, ctx, { memberId, at, reason, needs }, account => account.reverse(rows, refund?.left ?? NOTHING, reference, at));
}

/** What a member brings from an earlier programme. */
export interface OpeningBalance {
  points: number;
  /** Their last usable day. Null gives them a whole point life. */
  expiresAt: string | null;
  tierPoints: number;
}

export const bringsAnything = ({ points, tierPoints }: OpeningBalance) => points > 0 || tierPoints > 0;

function creditOpening(account: Account, opening: OpeningBalance, mallId: string, at: Date, debts: Debt[] = []): void {
  const { points, expiresAt, tierPoints } = opening;
  if (bringsAnything(opening)) account.credit({ type: 'adjust', refPart: OPENING, points, expiresAt, mallId }, at, debts, tierPoints);
}

/** Registers members, each with their opening balance. Nobody is told. */
export async function registerWithOpenings(tx: Database, ctx: Context, mallId: string, newcomers: (MemberDetails & OpeningBalance)[]) {
  const at = ctx.now();
  const accounts: Account[] = [];
  const rows = newcomers.map(({ id, name, email, phone, birthDate, ...opening }) => {
    const account = Account.empty(id, ctx.programme);
    creditOpening(account, opening, mallId, at);
    accounts.push(account);
    return { id, name, email, phone, birthDate, ...account.standing };
  });
  await addMembers(tx, rows, at);
  await writeAccounts(tx, accounts, { isStandingStored: true });
}

/** Adds opening balances to accounts that exist. Nobody is told, and the database refuses an account's second. */
export async function postOpenings(tx: Database, ctx: Context, mallId: string, openings: (OpeningBalance & { id: string })[]) {
  const at = ctx.now();
  const byMember = new Map(openings.map(opening => [opening.id, opening]));
  const accounts = await openAccounts(tx, ctx, [...byMember.keys()], at);
  const debtors = await debtorsAmong(tx, [...byMember.keys()]);
  for (const account of accounts) {
    const { memberId } = account;
    const opening = byMember.get(memberId);
    if (opening) creditOpening(account, opening, mallId, at, debtors.has(memberId) ? await lockDebts(tx, { memberId }) : []);
    // At once, since the next account may share the debt.
    if (debtors.has(memberId)) await writeAccounts(tx, [account]);
  }
  const others = accounts.filter(({ memberId }) => !debtors.has(memberId));
  await writeAccounts(tx, others);
}

/** Posts what has lapsed for these members, and moves their tiers. */
export async function postExpiries(tx: Database, ctx: Context, memberIds: string[]): Promise<void> {
  await saveAccounts(tx, ctx, await openAccounts(tx, ctx, memberIds, ctx.now()));
}

export async function postLapsesUndone(tx: Database, ctx: Context, memberId: string, lapses: EarlyLapse[]): Promise<void> {
  const at = ctx.now();
  const account = single(await openAccounts(tx, ctx, [memberId], at, { txnIds: lapses.map(({ txnId }) => txnId) }));
  const debts = await lockDebts(tx, { memberId });
  for (const lapse of lapses) account.undoLapse(lapse, at, debts);
  await saveAccounts(tx, ctx, [account]);
}

/** Tells these members, once, how many of their points are usable only through that day. */
export async function noteComingExpiry(tx: Database, ctx: Context, memberIds: string[], lastUsableOn: string): Promise<void> {
  await announceExpiry(tx, ctx, lastUsableOn, await markAnnounced(tx, memberIds, lastUsableOn));
}

export async function eraseNotes(tx: Database, memberId: string): Promise<void> {
  await tx.delete(pointNotes).where(eq(pointNotes.memberId, memberId));
}
