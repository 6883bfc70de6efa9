import fc from 'fast-check';
import { linesAsClaimed } from './misreadNumber';

const LINE = 'Bon: AH-7781-20 *';

test.each([
  ['AM-7781-20', true],
  ['AH-77B1-20', true],
  ['KAH-7781-20', true],
  ['AH-7/81-20', true],
  ['AX-7781-20', false],
  ['AH-77881-20', false],
])('offers %s for the recogniser to judge', (claimed, isLikely) => {
  expect(linesAsClaimed(LINE, claimed)).toContainEqual({ text: `Bon: ${claimed} *`, isLikely });
});

test.each(['AH-7781-26', 'AH-7731-20', 'AH-7781-204', 'XY-77B1-20'])('does not offer %s', claimed => {
  expect(linesAsClaimed(LINE, claimed)).toEqual([]);
});

test('never turns a number into another of the same length', () => {
  const digits = fc.stringMatching(/^[1-3]{5}$/);
  fc.assert(
    fc.property(digits, digits, (printed, claimed) => {
      const texts = linesAsClaimed(`#${printed}`, claimed).map(({ text }) => text);
      expect(texts.includes(`#${claimed}`)).toBe(printed === claimed);
    }),
    { seed: 5, numRuns: 500 }
  );
});
