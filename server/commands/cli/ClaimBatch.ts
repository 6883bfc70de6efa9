import type { Verdict } from '../../../domain/claims/reading';
import type { KnownTill, TillProfile, Transcript } from '../../../domain/claims/till';
import { parseReceipt } from '../../../reader/fields/receipt';
import { checkScan, type Scan } from '../../../reader/readPhoto';
import { exampleOf } from '../../../reader/tills/example';
import { learnTills } from '../../../reader/tills/learn';
import { tellApart } from '../../../reader/tills/neighbours';
import { transcriptOf } from '../../../reader/tills/transcript';
import { UNREADABLE } from '../../../reader/verdict/verdict';
import type { ClaimLine, ExampleLine } from './claimsFile';

/** Checks a file's claims in order, and reads each photo once, however many lines name it as a claim or an example. */
export class ClaimBatch {
  /** A scan is large, so it is held only while a claim still needs it. */
  private readonly scans = new Map<string, Scan | null>();
  private readonly transcripts = new Map<string, Transcript | undefined>();
  private readonly profiles = new Map<string, TillProfile[]>();
  private readonly lastClaims: Map<string, ClaimLine>;

  constructor(
    claims: ClaimLine[],
    private readonly scanFile: (file: string) => Promise<Scan | null>
  ) {
    this.lastClaims = new Map(claims.map(claim => [claim.file, claim]));
  }

  async check(line: ClaimLine): Promise<Verdict> {
    const { file, tenantName, examples: _, neighbours, ...claim } = line;
    const tills = await this.tillsOf(line);
    await this.read(file);
    const scan = this.scans.get(file);
    if (this.lastClaims.get(file) === line) this.scans.delete(file);
    const otherTenantNames = neighbours.map(neighbour => neighbour.tenantName);
    return scan ? checkScan(scan, { ...claim, tenantNames: [tenantName], otherTenantNames, tills }) : UNREADABLE;
  }

  private async read(file: string): Promise<Transcript | undefined> {
    if (!this.transcripts.has(file)) {
      const scan = await this.scanFile(file);
      this.transcripts.set(file, scan ? transcriptOf(parseReceipt(scan.page)) : undefined);
      if (this.lastClaims.has(file)) this.scans.set(file, scan);
    }
    return this.transcripts.get(file);
  }

  private async learn(lines: ExampleLine[]): Promise<TillProfile[]> {
    const examples = [];
    for (const { file, ...vouched } of lines) {
      const transcript = await this.read(file);
      const example = transcript && exampleOf(transcript, vouched);
      if (example) examples.push(example);
    }
    return learnTills(examples).flatMap(({ profile }) => profile ?? []);
  }

  private async tillsOf(claim: ClaimLine): Promise<KnownTill[] | undefined> {
    const mall = [];
    for (const { tenantName, examples } of [claim, ...claim.neighbours]) {
      const key = JSON.stringify(examples);
      const profiles = this.profiles.get(key) ?? (await this.learn(examples));
      this.profiles.set(key, profiles);
      mall.push(...profiles.map(profile => ({ tenantId: tenantName, profile })));
    }
    return tellApart(mall).get(claim.tenantName);
  }
}
