import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { OperatorError } from '../../platform/OperatorError';
import { packagePath } from '../../platform/paths';
import { cleanDrawing } from './cleanDrawing';
import { parseMallFile } from './mallFile';
import { readMemberCells } from './memberCells';
import { readMemberSheet } from './memberSheet';
import { Problem } from './problems';
import { rewriteDrawing } from './rewriteDrawing';
import { createTenantReader } from './tenantCells';
import { sortRows } from './tenantRows';
import { readTenantSheet } from './tenantSheet';

const SIZE = { width: 10, height: 10 };
const clean = (inside: string, prolog = '') =>
  cleanDrawing(Buffer.from(`${prolog}<svg xmlns="http://www.w3.org/2000/svg" onload="run()">${inside}</svg>`), SIZE).toString();

test('a drawing keeps its shapes and loses handlers, links and style sheets', () => {
  const inside = `<style>@import url(other.css); .a { fill: red; cursor: url(other.png) }</style><!-- note -->
    <rect class="a" width="5" onclick="run()" href="other.svg" style="stroke: url(#g)"/><text>&lt;b&gt;</text>`;
  expect(clean(inside, '<?xml-stylesheet href="other.css"?>')).toBe(
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10"><rect width="5" fill="red" stroke="url(#g)"/><text>&lt;b&gt;</text></svg>'
  );
});

test.each([
  ['<script>run()</script>', '<script>'],
  ['<foreignObject/>', '<foreignObject>'],
  ['<image href="other.png"/>', '<image>'],
  ['<g><use href="other.svg#a"/></g>', '<use>'],
  ['<a href="other.html"><rect/></a>', '<a>'],
  ['<rect><set attributeName="onclick" to="run()"/></rect>', '<set>'],
  ['<rect fill="url(other.svg#a)"/>', 'not a plain value'],
  ['<rect style="fill: URL(other.svg)"/>', 'not a plain value'],
  ['<rect fill="u\\72l(other.svg)"/>', 'not a plain value'],
  ['<g>'.repeat(60) + '</g>'.repeat(60), 'levels deep'],
  ['<rect>', 'not valid SVG'],
])('a drawing with %s is refused', (inside, cause) => {
  expect(() => clean(inside)).toThrow(cause);
});

test('a drawing with entities is refused', () => {
  expect(() => clean('<text>&a;</text>', '<!DOCTYPE svg [<!ENTITY a "b">]>')).toThrow('entities');
});

describe('a small drawing that would take for ever', () => {
  const rewrite = (inside: string, limits: { ms: number; megabytes: number }) =>
    rewriteDrawing({ source: Buffer.from(`<svg>${inside}</svg>`), size: SIZE }, limits);
  const siblings = '<g/>'.repeat(40);

  test('by a chain of siblings is refused at once', () =>
    expect(rewrite(`<style>a${'~g'.repeat(12)}{fill:red}</style>${siblings}`, { ms: 30_000, megabytes: 300 })).rejects.toThrow(
      'more than one ~'
    ));

  test.each([
    ['nested selectors', `<style>${':is('.repeat(12)}a${'~g,b)'.repeat(12)}{fill:red}</style>${siblings}`],
    ['a style that a pattern backtracks on', `<g style="fill:(${'a'.repeat(60)}\\"/>`],
  ])('by %s is stopped at its time', (_cause, inside) =>
    expect(rewrite(inside, { ms: 1_000, megabytes: 300 })).rejects.toThrow('too much time')
  );

  test('by a long rule for many shapes is stopped at its memory', () => {
    const inside = `<style>g{${'fill:red;'.repeat(20_000)}}</style>${siblings.repeat(500)}`;
    return expect(rewrite(inside, { ms: 600_000, megabytes: 200 })).rejects.toThrow('too much time or memory');
  });
});

const DATES = { lastYear: 2027, timeZone: 'Asia/Jakarta' } as const;
const MEMBER_RULES = { today: '2027-01-06', birthDates: DATES, expiryDates: DATES };

async function readTenants(source: Buffer) {
  const { rows, words } = await readTenantSheet(source);
  return sortRows(rows, words, () => undefined).shops.map(createTenantReader({ floors: ['G', '1'], nodes: [] }, words));
}

const noise = fc.oneof(
  fc.constantFrom('"', ',', ';', '\n', '\r', '\0', '<', '/>', '-1', '1e99', 'null', '[]', '__proto__'),
  fc.string({ unit: 'binary' })
);
const edits = fc.array(fc.tuple(fc.nat(), fc.nat(12), noise), { minLength: 1, maxLength: 4 });

test.each<[string, (source: Buffer) => unknown]>([
  ['tenants.csv', readTenants],
  ['members.csv', async source => (await readMemberSheet(source)).rows.map(row => readMemberCells(row, MEMBER_RULES))],
  ['mall.json', parseMallFile],
  ['floor.svg', source => cleanDrawing(source, SIZE)],
])('a damaged %s is read or refused with a cause, and never yields text that cannot be stored', (name, read) => {
  const example = readFileSync(packagePath('docs/examples', name), 'utf8');
  const property = fc.asyncProperty(edits, async changes => {
    const damaged = changes.reduce(
      (text, [at, cut, put]) => text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut),
      example
    );
    try {
      return !JSON.stringify(await read(Buffer.from(damaged))).includes('\\u0000');
    } catch (error) {
      return error instanceof OperatorError || error instanceof Problem;
    }
  });
  return fc.assert(property, { seed: 7, numRuns: 500 });
});
