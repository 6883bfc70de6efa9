import type { KnownTenant } from '../../domain/claims/reading';
import { tillHintSchema } from '../../domain/claims/till';
import { claimAt, edited, mallOf, MENTARI, SENJA, type Till, typedExamples, typedSale } from '../../tests/receipts/tills';
import { prefillFromPage } from '../prefill';
import { hintOf } from './hints';
import { runsOfRows } from './runs';

const mall = mallOf(Object.fromEntries([SENJA, MENTARI].map(till => [till.tenantName, typedExamples(till)])));
const TENANTS: KnownTenant[] = [
  ...[...mall].map(([name, tills]) => ({ id: name, name, aliases: [], tillHints: tills.map(hintOf) })),
  { id: 'Batik Kirana', name: 'Batik Kirana', aliases: [] },
];

const headed = (till: Till, ...heading: string[]): Till => ({ ...till, letterhead: [...heading, ...till.letterhead.slice(1)] });
const prefillAt = (till: Till) => prefillFromPage(typedSale(till, 3), TENANTS);

test.each([SENJA, MENTARI])('fills in $tenantName and settles its number, with no name printed', till => {
  expect(prefillAt(edited(headed(till), 'BAL0', 'BA10'))).toMatchObject({
    tenantId: { value: till.tenantName },
    receiptNo: { value: claimAt(till, 3).receiptNo },
  });
});

test('leaves the tenant empty for an unknown shop on the same software', () => {
  expect(prefillAt({ ...SENJA, letterhead: ['CV Tenun Indah', 'Plaza Kenanga Lt. 2 Unit 31', 'Telp 021-5550903'] }).tenantId).toBeNull();
});

test('believes a heading before a till', () => expect(prefillAt(headed(SENJA, 'BATIK KIRANA')).tenantId?.value).toBe('Batik Kirana'));

test('is small, and holds no text but the letters of the number', () => {
  const [till] = mall.get(SENJA.tenantName)!;
  const hint = tillHintSchema.parse(hintOf(till!));
  expect(JSON.stringify(hint).match(/[A-Z]{2,}/g)).toEqual(['BAL']);
  expect(JSON.stringify(hint).length).toBeLessThan(400);
  expect(hint.runs.length).toBeLessThan(runsOfRows(till!.rows).size / 4);
});
