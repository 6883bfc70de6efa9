import { arrayContained, type Column, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Language } from '../../../domain/common/language';
import { mallsWith, mayStandAt } from '../../../domain/members/grant';
import type { Permission } from '../../../domain/members/permissions';
import { firstOrNotFound, refusal } from '../refusals/Refusal';
import type { Caller } from './Caller';

/** A record of one mall, of several, or of none, which all staff may reach. */
export interface InMalls {
  mallId?: string | null;
  mallIds?: string[];
}

/** A caller, narrowed to the malls in which they hold one permission. Every check of a staff member's malls is here. */
export class Staff {
  readonly id: string;
  readonly language: Language;
  readonly ownAccountIds: string[];

  private constructor(
    private readonly caller: Omit<Caller, 'tokenHash' | 'mallsWith'>,
    readonly mallIds: string[]
  ) {
    this.id = caller.id;
    this.language = caller.language;
    this.ownAccountIds = caller.personAccountIds;
  }

  /** Null when the caller holds the permission nowhere. */
  static holding(permission: Permission, caller: Caller): Staff | null {
    const mallIds = caller.mallsWith(permission);
    return mallIds.length > 0 ? new Staff(caller, mallIds) : null;
  }

  /** Whoever asked for a change, as it is carried out later in their name. */
  static whoAsked(id: string, mallIds: string[]): Staff {
    return new Staff({ id, language: 'en', personAccountIds: [], grants: [] }, mallIds);
  }

  /** Narrowed to the malls where they hold this permission too, or null when there are none. */
  alsoHolding(permission: Permission): Staff | null {
    const mallIds = mallsWith(this.caller.grants, permission).filter(mallId => this.reaches({ mallId }));
    return mallIds.length > 0 ? new Staff(this.caller, mallIds) : null;
  }

  /** A record of several malls needs all of them. */
  reaches({ mallId, mallIds = [] }: InMalls): boolean {
    return [...mallIds, ...(mallId ? [mallId] : [])].every(id => this.mallIds.includes(id));
  }

  /** The record, or a 403 when it is out of reach. */
  require<Row extends InMalls>(record: Row): Row {
    if (!this.reaches(record)) throw refusal(403, 'other_mall');
    return record;
  }

  /** The same for the first row of a look-up, with a 404 when there is none. */
  requireFirst<Row extends InMalls>(rows: Row[]): Row {
    return this.require(firstOrNotFound(rows));
  }

  /** The counter, or a 403 when it is out of reach, or the caller is a cashier elsewhere. */
  requireCounter<Counter extends { id: string | null; mallId: string }>(counter: Counter): Counter {
    if (!mayStandAt(this.caller.grants, this.require(counter))) throw refusal(403, counter.id ? 'other_tenant' : 'other_tenant.desk');
    return counter;
  }

  /** `reaches`, as a condition on a column that holds a mall's id or a list of them. */
  reachedIn(column: Column): SQL | undefined {
    if (column.dataType === 'array') return arrayContained(column, this.mallIds);
    return or(column.notNull ? undefined : isNull(column), inArray(column, this.mallIds));
  }

  /** Refuses a request that names a mall out of reach, and keeps to the one mall that its query asks for. */
  within({ query, body }: { query?: InMalls; body?: InMalls | null }): Staff {
    for (const part of [query, body]) this.require(part ?? {});
    return query?.mallId ? new Staff(this.caller, [query.mallId]) : this;
  }
}
