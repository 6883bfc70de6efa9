import { randomUUID } from 'node:crypto';
import { bringsAnything } from '../../features/points/ledger';
import type { Database } from '../../platform/database/Database';
import { type KnownAccount, knownAccounts, type LinkedLine } from './knownAccounts';
import { Problem, Problems } from './problems';
import { inSteps, type OnProgress } from './steps';

type Placed = LinkedLine & { id: string };

const addressOf = ({ email, phone }: KnownAccount) => [email, phone].filter(Boolean).join(' / ');

/** Whoever signs in with one of the row's addresses comes before an alias of its mailbox, or an account that has moved on from it. */
function ownerOf({ email, phone }: LinkedLine, accounts: KnownAccount[]): KnownAccount[] {
  const holders = accounts.filter(account => (email && account.email === email) || (phone && account.phone === phone));
  return holders.length > 0 ? holders : accounts;
}

/** What a list would change. */
export class MemberPlan {
  readonly added: Placed[] = [];
  readonly updated = new Map<string, Placed>();
  /** The rows that the report remarks on. */
  readonly noted = { deleted: [] as number[], changed: [] as number[], lapsed: [] as number[] };

  constructor(private readonly today: string) {}

  place(given: LinkedLine, accounts: KnownAccount[]): void {
    const present = accounts.filter(({ isDeleted }) => !isDeleted);
    if (accounts.length > 0 && present.length === 0) return void this.noted.deleted.push(given.row);

    const earlier = accounts.find(({ opening }) => opening)?.opening;
    if (earlier) {
      if (earlier.points !== given.points || earlier.tierPoints !== given.tierPoints) this.noted.changed.push(given.row);
      return;
    }

    const hasLapsed = given.expiresAt !== null && given.expiresAt < this.today;
    if (hasLapsed && given.points > 0) this.noted.lapsed.push(given.row);
    const line = hasLapsed ? { ...given, points: 0, expiresAt: null } : given;
    if (present.length === 0) this.added.push({ ...line, id: randomUUID() });
    else this.addToAccount(line, ownerOf(line, present));
  }

  private addToAccount(line: LinkedLine, owners: KnownAccount[]): void {
    const [owner, rival] = owners;
    const givesName = !rival && !owner?.hasName && line.name !== '';
    if (!owner || !(bringsAnything(line) || givesName)) return;
    if (rival) throw new Problem(`fits several accounts (${owners.map(addressOf).sort().join(', ')}); keep the address of only one`);
    const earlier = this.updated.get(owner.id);
    if (earlier) throw new Problem(`is for the same account as row ${earlier.row} (${addressOf(owner)}); a person has one row`);
    this.updated.set(owner.id, { ...line, id: owner.id });
  }
}

export async function planMembers(db: Database, lines: LinkedLine[], today: string, onProgress?: OnProgress): Promise<MemberPlan> {
  const plan = new MemberPlan(today);
  const problems = new Problems();
  for await (const step of inSteps(lines, 'Looked up', onProgress)) {
    const known = await knownAccounts(db, step);
    for (const line of step) {
      try {
        plan.place(line, known.get(line.row) ?? []);
      } catch (error) {
        problems.note(`Row ${line.row}`, error);
      }
    }
  }
  problems.refuseIfAny();
  return plan;
}
