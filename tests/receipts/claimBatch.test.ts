import { scanPhoto } from '../../reader/readPhoto';
import { ClaimBatch } from '../../server/commands/cli/ClaimBatch';
import type { ClaimLine } from '../../server/commands/cli/claimsFile';
import { decodePhoto, loadEngine } from '../../server/platform/reading/localReader';
import { tillPhoto } from './tillPhoto';
import { claimAt, SENJA } from './tills';

const lineFor = (nth: number, change: Partial<ClaimLine> = {}): ClaimLine => ({
  ...claimAt(SENJA, nth),
  file: String(nth),
  tenantName: SENJA.tenantName,
  examples: [],
  neighbours: [],
  ...change,
});

test('each line is checked against its own examples and neighbours, and each file is read once', async () => {
  const examples = [0, 1, 2].map(nth => lineFor(nth));
  const lines = [
    lineFor(3),
    lineFor(0, { examples: examples.slice(1) }),
    lineFor(3, { examples }),
    lineFor(3, { examples, neighbours: [{ tenantName: 'Roti Mentari', examples }] }),
    lineFor(0, { examples: [...examples.slice(1), lineFor(4, { file: 'missing' }), lineFor(3)] }),
    lineFor(4, { file: 'missing' }),
  ];

  const engine = await loadEngine(1);
  const opened: string[] = [];
  const batch = new ClaimBatch(lines, async file => {
    opened.push(file);
    return file === 'missing' ? null : scanPhoto(engine, (await decodePhoto(await tillPhoto(SENJA, Number(file), { hasLogo: true })))!);
  });
  const reasons = [];
  for (const line of lines) reasons.push((await batch.check(line)).reasons);

  expect(reasons).toEqual([['tenant_mismatch'], ['tenant_mismatch'], [], ['tenant_mismatch'], [], ['unreadable']]);
  expect(opened.sort()).toEqual(['0', '1', '2', '3', 'missing']);
}, 120_000);
