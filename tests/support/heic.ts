/** The first box of a HEIC file with this major brand, which is all that tells its format. */
export const heicHeader = (brand = 'heic') => Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0mif1heic`, 'latin1');
