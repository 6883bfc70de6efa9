import { Readable } from 'node:stream';
import { inArray } from 'drizzle-orm';
import { Zip, ZipPassThrough } from 'fflate';
import type { Language } from '../../../../domain/common/language';
import { HOUR_MS } from '../../../../domain/common/time';
import type { Context } from '../../../platform/context/Context';
import type { Database } from '../../../platform/database/Database';
import type { Document } from '../../../platform/http/Router';
import { countAgainst } from '../../auth/rateLimit';
import { malls, tenants } from '../../malls/tables';
import { standingOf } from '../../points/standing';
import { SECTIONS } from './inventory';

const DOWNLOADS_PER_HOUR = 10;

type Sections = Record<string, object[]>;
type File = [name: string, content: Uint8Array];

/** What the rows hold in fields of these names. */
const valuesIn = (sections: Sections, ...fields: string[]): string[] =>
  Object.values(sections)
    .flat()
    .flatMap(row => Object.entries(row).flatMap(([field, value]) => (fields.includes(field) && value ? value : [])));

async function namesOf(db: Database, table: typeof malls | typeof tenants, ids: string[]) {
  const rows = await db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(inArray(table.id, [...new Set(ids)]));
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

async function* filesOf(ctx: Context, data: object, photoKeys: string[]): AsyncGenerator<File> {
  yield ['data.json', Buffer.from(JSON.stringify(data, null, 2))];
  for (const key of photoKeys) {
    const photo = await ctx.media.get(key);
    if (photo) yield [`photos/${key}`, photo];
  }
}

/** One file at a time, and only as fast as it is read. */
async function* zipped(files: AsyncIterable<File>): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    written.push(chunk);
  });
  for await (const [name, content] of files) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(content, true);
    yield* written.splice(0);
  }
  zip.end();
  yield* written;
}

export async function downloadOf(ctx: Context, memberId: string, language: Language): Promise<Document> {
  await countAgainst(ctx, { key: `download ${memberId}`, max: DOWNLOADS_PER_HOUR, windowMs: HOUR_MS });
  const { balance, tier } = await standingOf(ctx.db, ctx, memberId);
  const sections: Sections = {};
  for (const [name, { read }] of Object.entries(SECTIONS)) sections[name] = await read(ctx.db, memberId, language);
  const data = {
    madeAt: ctx.now(),
    today: { balance, tier },
    ...sections,
    mallNames: await namesOf(ctx.db, malls, valuesIn(sections, 'mallId', 'mallIds', 'usedAtDeskMallId')),
    tenantNames: await namesOf(ctx.db, tenants, valuesIn(sections, 'tenantId', 'tenantIds', 'usedAtTenantId')),
  };
  return {
    headers: { 'content-type': 'application/zip', 'content-disposition': 'attachment; filename="my-data.zip"' },
    content: Readable.from(zipped(filesOf(ctx, data, valuesIn(sections, 'imageKey'))), { objectMode: false }),
  };
}
