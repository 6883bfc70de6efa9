import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { OperatorError } from '../../platform/OperatorError';

const receiptLine = z.object({
  file: z.string(),
  receiptNo: z
    .string()
    .nullish()
    .transform(receiptNo => receiptNo || null),
  purchaseDate: z.iso.date(),
});
export type ExampleLine = z.infer<typeof receiptLine>;

const tenantLine = z.object({ tenantName: z.string(), examples: z.array(receiptLine).default([]) });

const claimLine = z.object({
  ...receiptLine.shape,
  ...tenantLine.shape,
  amountIdr: z.number(),
  outletText: z.string().nullish(),
  neighbours: z.array(tenantLine).default([]),
});
export type ClaimLine = z.infer<typeof claimLine>;

function parseClaim(line: string, place: string): ClaimLine {
  try {
    return claimLine.parse(JSON.parse(line));
  } catch (error) {
    throw new OperatorError(`${place}: ${error instanceof z.ZodError ? z.prettifyError(error) : 'not valid JSON'}`);
  }
}

export async function readClaims(claimsFile: string): Promise<ClaimLine[]> {
  const bytes = await readFile(claimsFile).catch((error: Error) => Promise.reject(new OperatorError(error.message)));
  const lines = new TextDecoder().decode(bytes).split(/\r\n?|\n/);
  return lines.flatMap((line, index) => (line.trim() ? [parseClaim(line, `${claimsFile}, line ${index + 1}`)] : []));
}
