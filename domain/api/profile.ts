import { z } from 'zod';
import { memberSchema } from '../members/member';
import { codeRequestSchema, codeSchema, contactSchema } from './auth';
import { endpoint } from './endpoint';

export const profileApi = {
  requestContactCode: endpoint({
    method: 'POST',
    path: '/me/contact/request',
    access: 'member',
    summary: 'Send a code to a new e-mail address or phone number',
    body: contactSchema,
    response: codeRequestSchema,
  }),
  confirmContact: endpoint({
    method: 'POST',
    path: '/me/contact/verify',
    access: 'member',
    summary: 'Confirm the new address with its code, which replaces the old one and signs out other devices',
    body: codeSchema,
    response: memberSchema,
  }),
  download: endpoint({
    method: 'GET',
    path: '/me/data',
    access: 'member',
    summary: "The member's own data, as a ZIP of `data.json` and their receipts' photos",
    produces: 'application/zip',
  }),
  deletionLosses: endpoint({
    method: 'GET',
    path: '/me/deletion',
    access: 'member',
    summary: 'What the member would lose by deleting their data',
    response: z.object({ points: z.int(), vouchers: z.int(), drawEntries: z.int() }),
  }),
  requestDeletion: endpoint({
    method: 'POST',
    path: '/me/deletion',
    access: 'member',
    summary: 'Sign out everywhere at once, and have personal data erased by the next nightly run',
    response: memberSchema,
  }),
};
