import { MAX_TENANTS_PER_MALL } from '../../../domain/malls/tenant';
import { readSheet, type SheetRow } from './sheet';

const HEADINGS = {
  name: ['tenant', 'tenant name', 'nama', 'nama tenant'],
  category: ['kategori'],
  floor: ['lantai'],
  unit: ['unit no', 'unit number', 'no unit', 'nomor unit'],
  description: ['deskripsi'],
  open: ['opens', 'buka', 'jam buka'],
  close: ['closes', 'tutup', 'jam tutup'],
  sunday: ['sun', 'minggu'],
  monday: ['mon', 'senin'],
  tuesday: ['tue', 'selasa'],
  wednesday: ['wed', 'rabu'],
  thursday: ['thu', 'kamis'],
  friday: ['fri', 'jumat'],
  saturday: ['sat', 'sabtu'],
  aliases: ['alias'],
  'outlet text': ['teks gerai'],
  logo: [],
};
export type TenantSheetRow = SheetRow<keyof typeof HEADINGS>;

export const readTenantSheet = (source: Buffer) =>
  readSheet(source, { headings: HEADINGS, required: [['name'], ['category'], ['floor'], ['unit']], maxRows: MAX_TENANTS_PER_MALL });
