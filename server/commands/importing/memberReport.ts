import { sum } from '../../../domain/common/sum';
import type { MemberPlan } from './planMembers';
import { counted, remarkOnRows } from './problems';

export function totalsOf({ added, updated }: MemberPlan) {
  const lines = [...added, ...updated.values()];
  return {
    added: added.length,
    updated: updated.size,
    points: sum(lines.map(line => line.points)),
    tierPoints: sum(lines.map(line => line.tierPoints)),
  };
}

export function summaryOf(plan: MemberPlan, { rows, mallName, isDryRun }: { rows: number; mallName: string; isDryRun?: boolean }) {
  const { added, updated, points, tierPoints } = totalsOf(plan);
  const counts = Object.entries({ added, updated, unchanged: rows - added - updated })
    .map(([outcome, count]) => `${count.toLocaleString('en')} ${outcome}`)
    .join(', ');
  return [
    isDryRun ? `Dry run, nothing was saved. Members would be: ${counts}.` : `Members: ${counts}.`,
    `Opening balances: ${counted(points, 'point')} and ${counted(tierPoints, 'tier point')}, in the books of ${mallName}.`,
  ];
}

export function remarksOn({ noted }: MemberPlan): string[] {
  return [
    ...remarkOnRows('Points left out, since they have expired', noted.lapsed),
    ...remarkOnRows('Members left out, since they asked for deletion', noted.deleted),
    ...remarkOnRows('Imported before with other points, and left as they are', noted.changed),
  ];
}
