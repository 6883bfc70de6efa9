import { reports as onScreenEn } from '../en/reports';
import { reports as onScreenId } from '../id/reports';
import { AUDIT_ACTIONS } from './auditActions';

// A download calls each figure what the screen calls it.

const en = {
  names: onScreenEn.names,
  actions: AUDIT_ACTIONS.en,
  operator: 'The operator',
  deletedAccount: 'A deleted account',
  sections: { ...onScreenEn.sections, total: 'Total', uses: 'By tenant and voucher' },
  columns: {
    ...onScreenEn.figures,
    section: 'Section',
    from: 'From',
    to: 'To',
    mallName: 'Mall',
    tenantName: 'Tenant',
    tenantId: 'Tenant ID',
    title: 'Voucher',
    expiring: 'Expiring',
    valueIdr: 'Value (Rp)',
    spendIdr: 'Spend (Rp)',
    usedValueIdr: 'Value used (Rp)',
    autoApprovedPercent: 'Approved automatically (%)',
    at: 'Time',
    timeZone: 'Zone',
    staffName: 'Staff',
    staffAddress: 'Staff e-mail or phone',
    text: 'Action',
    subject: 'Record',
    memberName: 'Member',
    facts: 'Details',
    action: 'Action code',
    staffId: 'Staff ID',
    memberId: 'Member ID',
    targetId: 'Record ID',
  },
};

export type Column = keyof typeof en.columns;

const id: typeof en = {
  names: onScreenId.names,
  actions: AUDIT_ACTIONS.id,
  operator: 'Operator',
  deletedAccount: 'Akun yang dihapus',
  sections: { ...onScreenId.sections, total: 'Total', uses: 'Per tenant dan voucher' },
  columns: {
    ...onScreenId.figures,
    section: 'Bagian',
    from: 'Dari',
    to: 'Sampai',
    mallName: 'Mal',
    tenantName: 'Tenant',
    tenantId: 'ID tenant',
    title: 'Voucher',
    expiring: 'Akan hangus',
    valueIdr: 'Nilai (Rp)',
    spendIdr: 'Belanja (Rp)',
    usedValueIdr: 'Nilai terpakai (Rp)',
    autoApprovedPercent: 'Disetujui otomatis (%)',
    at: 'Waktu',
    timeZone: 'Zona',
    staffName: 'Staf',
    staffAddress: 'Email atau telepon staf',
    text: 'Tindakan',
    subject: 'Data',
    memberName: 'Member',
    facts: 'Rincian',
    action: 'Kode tindakan',
    staffId: 'ID staf',
    memberId: 'ID member',
    targetId: 'ID data',
  },
};

export const REPORT_WORDS = { en, id };
