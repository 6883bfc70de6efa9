import { siteText, type TenantChange } from './planTenants';
import { quoted, RowNotes } from './problems';

const FIELD_WORDS: Record<string, string> = { mapNodeId: 'place on the plan', logoKey: 'logo', outletText: 'outlet text' };
const SITE_FIELDS = ['floor', 'unit', 'mapNodeId'];

export function countsOf(changes: TenantChange[]) {
  const added = changes.filter(({ before }) => !before).length;
  return { added, updated: changes.filter(({ changed }) => changed.length > 0).length };
}

export function summaryOf(changes: TenantChange[], { mallName, isDryRun }: { mallName: string; isDryRun?: boolean }): string {
  const { added, updated } = countsOf(changes);
  const counts = `${added} added, ${updated} updated, ${changes.length - added - updated} unchanged`;
  return isDryRun ? `Dry run, nothing was saved. ${mallName} would have ${counts}.` : `${mallName}: ${counts}.`;
}

/** A line for each addition, move and other change. */
export function changeLines({ before, fields, hasMoved, changed }: TenantChange): string[] {
  if (!before) return [`Added ${fields.name}: ${siteText(fields)}`];
  const others = changed.filter(name => !(hasMoved && SITE_FIELDS.includes(name))).map(name => FIELD_WORDS[name] ?? name);
  return [
    ...(hasMoved ? [`Moved ${fields.name}: from ${siteText(before)} to ${siteText(fields)}`] : []),
    ...(others.length > 0 ? [`Updated ${fields.name}, ${siteText(fields)}: ${others.join(', ')}`] : []),
  ];
}

export function remarksOn(changes: TenantChange[]): string[] {
  const notes = new RowNotes();
  for (const { line, before, fields, unknown } of changes) {
    for (const unit of unknown) notes.add(line.row, `unit ${quoted(unit)} is not on the plan of floor ${fields.floor}`);
    if (Object.keys(fields.hours).length === 0) notes.add(line.row, 'no opening hours');
    if (line.unstatedDays.length > 0) notes.add(line.row, `closed on ${line.unstatedDays.join(', ')}, for which the file has no hours`);
    if (before?.archivedAt) notes.add(line.row, `${line.name} stays archived`);
  }
  return notes.lines();
}
