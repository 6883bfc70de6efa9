import { randomUUID } from 'node:crypto';
import type { Corrections } from '../../domain/claims/correction';
import type { Reading, ReviewReason } from '../../domain/claims/reading';
import { dateIn } from '../../domain/common/time';
import type { Client } from './client';
import { anyPhoto, WIB_CAFE } from './fixtures';
import { honestVerdict, type TestServer } from './testServer';

type Fields = Parameters<Client['upload']>[1];
type Paper = Required<Corrections>;

export const freshNumber = () => `N-${randomUUID().slice(0, 13)}`;

/** Ways to claim on a test server. Unless told otherwise, each claim is a new receipt of Rp235.000 from today. */
export function claimsOn(server: TestServer) {
  const usualFields = (): Paper => ({
    tenantId: WIB_CAFE,
    receiptNo: freshNumber(),
    purchaseDate: dateIn(server.now, 'Asia/Jakarta'),
    amountIdr: 235_000,
  });

  async function submit(member: Client, fields: Fields = {}, photo?: Buffer, headers?: Record<string, string>) {
    return member.upload('/receipts', { ...usualFields(), ...fields }, photo ?? (await anyPhoto()), headers);
  }

  function readAs(reading: Partial<Reading>, reasons: ReviewReason[] = []) {
    server.read = async (_photo, claim) => ({
      match: reasons.length === 0,
      reasons,
      reading: { ...honestVerdict(claim).reading, ...reading },
    });
  }

  /** From now on every photo shows this paper, which a claim must match. Returns its fields. */
  function showPaper(fields: Partial<Paper> = {}, marks: ReviewReason[] = []): Paper {
    const paper = { ...usualFields(), ...fields };
    const { tenantId, ...printed } = paper;
    const tenantName = tenantId === WIB_CAFE ? 'Kedai Barat' : 'Mebel Barat';
    server.read = async (_photo, claim) => {
      const mismatches: [ReviewReason, boolean][] = [
        ['total_mismatch', claim.amountIdr !== paper.amountIdr],
        ['number_mismatch', claim.receiptNo !== paper.receiptNo],
        ['date_mismatch', claim.purchaseDate !== paper.purchaseDate],
        ['tenant_mismatch', claim.tenantNames[0] !== tenantName],
      ];
      const reasons = [...mismatches.flatMap(([reason, differs]) => (differs ? [reason] : [])), ...marks];
      const { reading } = honestVerdict({ ...printed, tenantNames: [tenantName] });
      return { match: reasons.length === 0, reasons, reading, sure: { ...printed, tenantName } };
    };
    return paper;
  }

  /** The receipt once the correction has been checked, or the refusal. */
  async function corrected(member: Client, id: string, fields: object) {
    const { status, body } = await member.post(`/me/receipts/${id}/correct`, fields);
    await server.runJobs();
    return status === 200 ? (await member.get(`/me/receipts/${id}`)).body : body;
  }

  /** The receipt, once its photo has been read. */
  async function settled(member: Client, fields?: Fields, photo?: Buffer) {
    const { body } = await submit(member, fields, photo);
    await server.runJobs();
    return (await member.get(`/me/receipts/${body.id}`)).body;
  }

  const withdraw = (member: Client, id: string) => member.post(`/me/receipts/${id}/withdraw`);
  return {
    submit,
    readAs,
    showPaper,
    settled,
    corrected,
    withdraw,
    inReview: (member: Client, fields?: Fields) => settled(member, { ...fields, isUnreadable: true }),
  };
}

export const balanceOf = async (member: Client): Promise<number> => (await member.get('/me')).body.pointsBalance;
