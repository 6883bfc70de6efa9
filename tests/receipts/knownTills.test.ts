import type { ClaimToCheck } from '../../domain/claims/reading';
import type { KnownTill, TillExample } from '../../domain/claims/till';
import { exampleOf } from '../../reader/tills/example';
import { hintOf } from '../../reader/tills/hints';
import { tillPhoto } from './tillPhoto';
import { claimAt, edited, imitationOf, mallOf, MENTARI, SENJA, SENJA_ELSEWHERE, TABLET_SOFTWARE, type Till } from './tills';
import { useReader } from './useReader';

jest.setTimeout(120_000);

const reader = useReader();
const NEXT_SALE = 3;

async function vouchForThree(till: Till): Promise<TillExample[]> {
  const examples = [];
  for (const nth of [0, 1, 2]) {
    const { transcript } = await reader.check(await tillPhoto(till, nth), claimAt(till, nth));
    examples.push(exampleOf(transcript!, claimAt(till, nth))!);
  }
  return examples;
}

async function reasonsFor(till: Till, claim: Partial<ClaimToCheck>, hasLogo = false) {
  const { reasons } = await reader.check(await tillPhoto(till, NEXT_SALE, { hasLogo }), { ...claimAt(till, NEXT_SALE), ...claim });
  return reasons;
}

describe('at a known till', () => {
  let examples: TillExample[];
  let tills: KnownTill[];
  beforeAll(async () => {
    examples = await vouchForThree(SENJA);
    tills = mallOf({ senja: examples }).get('senja')!;
  });

  test('a receipt headed by a drawn logo matches', async () => {
    expect(await reasonsFor(SENJA, {}, true)).toEqual(['tenant_mismatch']);
    expect(await reasonsFor(SENJA, { tills }, true)).toEqual([]);
  });

  test('its hint prefills the tenant and the number', async () => {
    const tenants = [{ id: 'senja', name: SENJA.tenantName, aliases: [], tillHints: tills.map(hintOf) }];
    expect(await reader.prefill(await tillPhoto(SENJA, NEXT_SALE, { hasLogo: true }), tenants)).toMatchObject({
      tenantId: { value: 'senja' },
      receiptNo: { value: claimAt(SENJA, NEXT_SALE).receiptNo },
    });
  });

  test('six typed lines go to review', async () => expect(await reasonsFor(imitationOf(SENJA), { tills })).toEqual(['unknown_till']));

  test('so do they between a copy of the heading and the footer', async () => {
    expect(await reasonsFor({ ...SENJA, software: imitationOf(SENJA).software }, { tills })).toEqual(['till_rows_missing']);
  });

  test('the receipt of a neighbour on the same software goes to review', async () => {
    expect(await reasonsFor(MENTARI, { tenantNames: [SENJA.tenantName], tills }, true)).toEqual(['tenant_mismatch']);
  });

  test('the chain’s receipt from another mall goes to review', async () => {
    expect(await reasonsFor(SENJA_ELSEWHERE, { tills })).toEqual(['unknown_till']);
  });

  test('a new till’s fourth receipt matches, once three were vouched for', async () => {
    const newTill = {
      ...SENJA,
      letterhead: ['Senja Group', 'www.senjagroup.co.id'],
      footer: [],
      numbering: '######',
      software: TABLET_SOFTWARE,
    };
    expect(await reasonsFor(newTill, { tills })).not.toEqual([]);
    const both = mallOf({ senja: [...examples, ...(await vouchForThree(newTill))] }).get('senja');
    expect(both).toHaveLength(2);
    expect(await reasonsFor(newTill, { tills: both })).toEqual([]);
  });
});

describe('at a shop never seen', () => {
  const unnumbered = edited(SENJA, /^No\. Struk.*/, '');
  const undated = edited(unnumbered, /^Tanggal.*/, '');

  test.each([
    ['BD7741C9A2', edited(unnumbered, /^Tanggal.*/, '05-01-2027/14:22/BD7741C9A2')],
    ['58', edited(unnumbered, /^Tanggal.*/, 'ORD #58 -REG #12- 05/01/2027')],
    ['41876', { ...undated, footer: ['Terima kasih', '05/01/2027 14:22 #:41876'] }],
  ])('the number %s is found beside the date', async (receiptNo, till) => {
    const verdict = await reader.check(await tillPhoto(till, NEXT_SALE), { ...claimAt(till, NEXT_SALE), receiptNo });
    expect(verdict).toMatchObject({ reasons: [], reading: { receiptNos: [receiptNo] } });
  });

  test('a short heading names the tenant, unless another fits too', async () => {
    const seruni = { ...SENJA, tenantName: 'Seruni Coffee Corner', letterhead: ['SERUNI', ...SENJA.letterhead.slice(2)] };
    expect(await reasonsFor(seruni, { otherTenantNames: ['Kopi Senja'] })).toEqual([]);
    expect(await reasonsFor(seruni, { otherTenantNames: ['Seruni Batik'] })).toEqual(['tenant_mismatch']);
  });
});
