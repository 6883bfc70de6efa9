import { z } from 'zod';

// A backup is a gzipped tar: the manifest, then each table's rows as JSON arrays in foreign-key order, then the photos.

export const BACKUP_FORMAT = 1;
export const MANIFEST_ENTRY = 'manifest.json';
export const ROWS_FOLDER = 'rows';
export const PHOTOS_FOLDER = 'photos';

export const manifestSchema = z.object({
  format: z.int(),
  /** How many migrations the database had, which fixes the schema of the rows. */
  migrations: z.int(),
  createdAt: z.string(),
  /** Each table's columns. */
  tables: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Copied {
  rows: number;
  photos: number;
}
