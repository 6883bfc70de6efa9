import type { z } from 'zod';
import { OperatorError } from '../../platform/OperatorError';

const MAX_LISTED = 50;

/** A cause, which whoever catches it gives a row or a place. */
export class Problem extends Error {
  constructor(
    message: string,
    /** Each on its own, when a row has several. */
    readonly causes = [message]
  ) {
    super(message);
  }
}

export const quoted = (value: string) => JSON.stringify(value.length > 60 ? `${value.slice(0, 60)}…` : value);

export const counted = (count: number, noun: string) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

const firstListed = (items: string[]) =>
  items.length > MAX_LISTED ? [...items.slice(0, MAX_LISTED), `…and ${items.length - MAX_LISTED} more.`] : items;

const rowList = (rows: number[]) => firstListed(rows.map(String)).join(', ');

/** A line for the report, or none without items. */
export const remarkOnList = (what: string, items: string[]) => (items.length > 0 ? [`${what}: ${firstListed(items).join(', ')}`] : []);

/** A line for the report, or none without rows. */
export const remarkOnRows = (what: string, rows: number[]) =>
  rows.length > 0 ? [`${what}: ${rows.length > 1 ? 'rows' : 'row'} ${rowList(rows)}`] : [];

export function refuse(problems: string[]): never {
  throw new OperatorError([...firstListed(problems), 'Nothing was imported.'].join('\n'));
}

/** Gathers every problem of a file, so that one run names them all. */
export class Problems {
  private readonly lines: string[] = [];

  add(where: string, cause: string): void {
    this.lines.push(`${where}: ${cause}`);
  }

  /** For a `catch`: notes a Problem, and throws anything else on. */
  note(where: string, error: unknown): void {
    if (!(error instanceof Problem)) throw error;
    this.add(where, error.message);
  }

  refuseIfAny(): void {
    if (this.lines.length > 0) refuse(this.lines);
  }
}

/** Gathers what there is to say of a file's rows, and says each thing once, with its rows. */
export class RowNotes {
  private readonly notes = new Map<string, { text: string; rows: Set<number> }>();

  add(row: number, text: string): void {
    const key = text.toLowerCase();
    if (!this.notes.get(key)?.rows.add(row)) this.notes.set(key, { text, rows: new Set([row]) });
  }

  /** For a `catch`: notes a Problem, and throws anything else on. */
  note(row: number, error: unknown): void {
    if (!(error instanceof Problem)) throw error;
    for (const cause of error.causes) this.add(row, cause);
  }

  lines(): string[] {
    return [...this.notes.values()].map(({ text, rows }) => `${rows.size > 1 ? 'Rows' : 'Row'} ${rowList([...rows])}: ${text}`);
  }

  refuseIfAny(): void {
    if (this.notes.size > 0) refuse(this.lines());
  }
}

/** Gathers the causes within one row, the first for each field. */
export class Causes {
  private readonly byField = new Map<unknown, string>();

  add(field: unknown, cause: string): void {
    if (!this.byField.has(field)) this.byField.set(field, cause);
  }

  /** The field's value, or nothing when reading it meets a Problem. Given the `cell`, the cause starts by naming it. */
  attempt<Value>(field: string, read: () => Value, cell?: string): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      return void this.add(field, cell ? `${field} ${quoted(cell)} ${error.message}` : error.message);
    }
  }

  get isEmpty(): boolean {
    return this.byField.size === 0;
  }

  asProblem(): Problem {
    const causes = [...this.byField.values()];
    return new Problem(causes.join('; '), causes);
  }
}

export const causeOf = (issue: z.core.$ZodIssue) =>
  issue.message === 'characters' ? 'has characters that cannot be stored' : issue.message;
