export const HEIC_HEADER_BYTES = 32;

/** By the brands in the file's first box, since neither its name nor the type that a browser gives it can be trusted. */
export const isHeic = (bytes: Uint8Array) =>
  /^.{4}ftyp(?:.{4})*(?:hei[cxms]|hev[cxms])/s.test(String.fromCharCode(...bytes.subarray(0, HEIC_HEADER_BYTES)));
