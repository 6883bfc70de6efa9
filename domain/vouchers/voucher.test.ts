import { CODE_ALPHABET, formatCode, normalizeCode } from './voucher';

it.each(['01AB-CDEF-10ZZ', '01ab cdef 10zz', ' OIAB–CDEF–loZZ\n', '０１ＡＢCDEF10ZZ'])('reads %j as one code', typed => {
  expect(normalizeCode(typed)).toBe('01ABCDEF10ZZ');
});

it('reads back every character that a code can hold', () => {
  expect(normalizeCode(formatCode(CODE_ALPHABET))).toBe(CODE_ALPHABET);
});
