import { LOGO_LONG_EDGE, MAX_IMAGE_BYTES } from '../../../domain/api/media';
import { reencodeImage } from '../../platform/media/images';
import { Refusal } from '../../platform/refusals/Refusal';
import { contentKey, readAttachment, readImportFile } from './files';
import { outletKey } from './matchTenants';
import { Problem, Problems, quoted } from './problems';
import { readTenantCells } from './tenantCells';
import { readTenantSheet } from './tenantSheet';

export type TenantLine = ReturnType<typeof readTenantCells> & { row: number; logo?: { key: string; image: Buffer } };

async function readLogo(path: string, name: string): Promise<TenantLine['logo']> {
  try {
    const image = await reencodeImage(await readAttachment(path, name, MAX_IMAGE_BYTES), 'import', { longEdge: LOGO_LONG_EDGE });
    return { key: contentKey('logo', image, 'jpg'), image };
  } catch (error) {
    if (!(error instanceof Problem || error instanceof Refusal)) throw error;
    throw new Problem(`logo ${quoted(name)}: ${error instanceof Refusal ? error.reasons.en : error.message}`);
  }
}

export async function readTenantFile(path: string, floors: string[]): Promise<{ lines: TenantLine[]; remarks: string[] }> {
  const { rows, remarks } = await readTenantSheet(await readImportFile(path));
  const problems = new Problems();
  const lines = new Map<string, TenantLine>();
  for (const row of rows) {
    try {
      const fields = readTenantCells(row, floors);
      const earlier = lines.get(outletKey(fields));
      if (earlier) throw new Problem(`repeats the name and unit of row ${earlier.row}`);
      lines.set(outletKey(fields), { ...fields, row: row.number, logo: row.cells.logo ? await readLogo(path, row.cells.logo) : undefined });
    } catch (error) {
      problems.note(`Row ${row.number}`, error);
    }
  }
  problems.refuseIfAny();
  return { lines: [...lines.values()], remarks };
}
