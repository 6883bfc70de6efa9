import type { NoteCode } from '../../domain/claims/rejection';
import type { InLanguages, Language } from '../../domain/common/language';
import { formatRupiah } from '../../domain/common/money';
import type { StaffRole } from '../../domain/members/permissions';
import type { EarningRule } from '../../domain/promos/terms';
import { FORMATS } from '../format';
import { knownLabelsOf } from './fieldLabels';
import { ROLE_NAMES } from './phrases';
import { PRESET_WORDS } from './rejections';

/** The details of an audit entry that are put in words. */
export interface AuditFacts {
  role: StaffRole;
  tenantName: string | null;
  isAtDesk: boolean;
  points: number;
  shortfall: number;
  refundIdr: number;
  valueIdr: number | null;
  preset: NoteCode | null;
  /** The names of fields. */
  corrected: string[];
  fields: string[];
  memberIds: string[];
  costPoints: number;
  stock: number;
  stockChange: number;
  earning: EarningRule | null;
  added: number;
  updated: number;
}

const count = (value: number, language: Language) => FORMATS[language].count(value);
const signed = (value: number, language: Language) => FORMATS[language].signed(value);
const labels = (fields: string[], language: Language) => knownLabelsOf(language, fields).join(', ');

const LIMITS = { maxPointsPerMember: { en: 'per member', id: 'per member' }, budgetPoints: { en: 'in all', id: 'seluruhnya' } };

/** `×2, 500 per member, 50,000 in all`. */
function ruleInBrief(rule: EarningRule, language: Language): string {
  const gain =
    rule.kind === 'voucher'
      ? `voucher / ${formatRupiah(rule.spendIdr)}`
      : rule.kind === 'bonus'
        ? signed(rule.points, language)
        : `×${FORMATS[language].decimal(rule.times)}`;
  const limits = (['maxPointsPerMember', 'budgetPoints'] as const).flatMap(name =>
    rule[name] ? `${count(rule[name], language)} ${LIMITS[name][language]}` : []
  );
  return [gain, ...limits].join(', ');
}

type Wordings = { [Name in keyof AuditFacts]: InLanguages & { write(value: NonNullable<AuditFacts[Name]>, language: Language): string } };

const WORDINGS: Wordings = {
  role: { en: 'Role', id: 'Peran', write: (role, language) => ROLE_NAMES[language][role] },
  tenantName: { en: 'Tenant', id: 'Tenant', write: name => name },
  isAtDesk: { en: 'Place', id: 'Tempat', write: (_, language) => ({ en: 'Customer service', id: 'Layanan pelanggan' })[language] },
  points: { en: 'Points', id: 'Poin', write: signed },
  shortfall: { en: 'Points owed', id: 'Utang poin', write: count },
  refundIdr: { en: 'Refund', id: 'Refund', write: formatRupiah },
  valueIdr: { en: 'Value', id: 'Nilai', write: formatRupiah },
  preset: { en: 'Reason', id: 'Alasan', write: (preset, language) => PRESET_WORDS[language][preset] },
  corrected: { en: 'Corrected', id: 'Dikoreksi', write: labels },
  fields: { en: 'Changed', id: 'Diubah', write: labels },
  memberIds: { en: 'Members shown', id: 'Member yang ditampilkan', write: (ids, language) => count(ids.length, language) },
  costPoints: { en: 'Cost in points', id: 'Harga poin', write: count },
  stock: { en: 'Stock', id: 'Stok', write: count },
  stockChange: { en: 'Stock', id: 'Stok', write: signed },
  earning: { en: 'Pays', id: 'Bonus', write: ruleInBrief },
  added: { en: 'Added', id: 'Ditambahkan', write: count },
  updated: { en: 'Updated', id: 'Diperbarui', write: count },
};

const NAMES = Object.keys(WORDINGS) as (keyof AuditFacts)[];

/** Phrases such as `Points: +23`. What is zero or empty goes unsaid. */
export function auditFacts(language: Language, details: Partial<AuditFacts>): string[] {
  function phraseOf<Name extends keyof AuditFacts>(name: Name): string[] {
    const value = details[name];
    const written = value && WORDINGS[name].write(value, language);
    return written ? [`${WORDINGS[name][language]}: ${written}`] : [];
  }
  return NAMES.filter(name => name in details).flatMap(phraseOf);
}
