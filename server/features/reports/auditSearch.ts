import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { foldText } from '../../../domain/common/search';
import { AUDIT_ACTIONS, type AuditAction } from '../../../locales/server/auditActions';
import { auditLog } from '../../platform/audit/tables';
import type { Database } from '../../platform/database/Database';
import { normalizePhone } from '../members/contact';
import { amongMembers, hasText, wordsOf } from '../members/search';
import { members } from '../members/tables';
import { isAbout } from './auditSubjects';

const { action, staffId, memberId, targetId } = auditLog;
const PEOPLE = [staffId, memberId];
const ACTIONS = Object.keys(AUDIT_ACTIONS.en) as AuditAction[];

/** In either language, by the start of a word: "ani" must find Ani, and not every action that holds those letters. */
function actionsWith(word: string): AuditAction[] {
  const start = foldText(word);
  const wordingOf = (name: AuditAction) => foldText(`${name} ${AUDIT_ACTIONS.en[name]} ${AUDIT_ACTIONS.id[name]}`);
  return start ? ACTIONS.filter(name => ` ${wordingOf(name)}`.includes(` ${start}`)) : [];
}

async function mentions(db: Database, word: string): Promise<SQL | undefined> {
  if (z.guid().safeParse(word).success) {
    const wasShown = sql`${auditLog.details} -> 'memberIds' ? ${word.toLowerCase()}`;
    return or(wasShown, ...[...PEOPLE, targetId].map(id => eq(id, word.toLowerCase())));
  }
  const isNamed = await amongMembers(db, hasText(word));
  return or(inArray(action, actionsWith(word)), ...PEOPLE.map(isNamed), await isAbout(db, word));
}

/** The entries in which each typed word is in a person's name or address, in the action or in the record's name, or is an id. */
export async function entriesMatching(db: Database, typed: string): Promise<SQL | undefined> {
  const phone = normalizePhone(typed);
  if (phone) return or(...PEOPLE.map(await amongMembers(db, eq(members.phone, phone))));
  return and(...(await Promise.all(wordsOf(typed).map(word => mentions(db, word)))));
}
