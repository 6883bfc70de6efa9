import { readFileSync } from 'node:fs';
import { join, posix } from 'node:path';
import { preProcessFile, sys } from 'typescript';

const ROOT = join(__dirname, '..');
/** A browser's twin counts too, except where it takes the types of the file that it stands in for. */
const ENDINGS = ['.ts', '.tsx', '.web.ts', '.web.tsx'];

type Graph = Map<string, string[]>;

function cyclesIn(graph: Graph): string[] {
  const cycles: string[] = [];
  const seen = new Set<string>();
  function visit(file: string, path: string[]): void {
    if (path.includes(file)) cycles.push([...path.slice(path.indexOf(file)), file].join(' → '));
    if (seen.has(file)) return;
    seen.add(file);
    for (const imported of graph.get(file) ?? []) visit(imported, [...path, file]);
  }
  for (const file of graph.keys()) visit(file, []);
  return cycles;
}

/** Imports of every kind: values, types and lazily loaded modules. */
function sourceGraph(): Graph {
  const paths = sys.readDirectory(ROOT, ['.ts', '.tsx'], ['node_modules', 'dist']);
  const files = new Set(paths.map(path => path.slice(ROOT.length + 1)));
  const importsOf = (file: string) =>
    preProcessFile(readFileSync(join(ROOT, file), 'utf8'))
      .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
      .flatMap(({ fileName }) => ENDINGS.map(ending => posix.join(posix.dirname(file), fileName) + ending))
      .filter(imported => files.has(imported) && imported !== file);
  return new Map([...files].map(file => [file, importsOf(file)]));
}

test('a cycle is named by its files', () => {
  expect(cyclesIn(new Map(Object.entries({ a: ['b', 'c'], b: ['c'], c: ['b'] })))).toEqual(['b → c → b']);
});

test('the source has no import cycle', () => {
  const graph = sourceGraph();
  expect(graph.get('server/features/features.ts')).toContain('server/features/points/feature.ts');
  expect(cyclesIn(graph)).toEqual([]);
});
