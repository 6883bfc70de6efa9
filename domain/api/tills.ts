import { z } from 'zod';
import { tillHintSchema } from '../claims/till';
import { specimenFieldsSchema, specimenSchema, STANDING_DAYS, tillSchema, tillStandingSchema } from '../claims/tillTeaching';
import { endpoint } from './endpoint';
import { doneSchema, idParams, listOf, mallQuery, uuidParams } from './schemas';

export const tillsApi = {
  hints: endpoint({
    method: 'GET',
    path: '/malls/:id/till-hints',
    access: 'member',
    summary: "Hashes and shapes by which a phone recognises a mall's known tills, in one page",
    params: idParams,
    response: listOf(z.object({ tenantId: z.string(), tillHints: z.array(tillHintSchema) })),
  }),
  standings: endpoint({
    method: 'GET',
    path: '/staff/tills',
    access: 'staff',
    needs: 'claims.review',
    summary: `For each tenant, how well its tills are known and how its claims of the last ${STANDING_DAYS} days fared, in one page`,
    query: mallQuery,
    response: listOf(tillStandingSchema),
  }),
  ofTenant: endpoint({
    method: 'GET',
    path: '/staff/tenants/:id/tills',
    access: 'staff',
    needs: 'claims.review',
    summary: "A tenant's tills, the known ones first, and its specimens that are being read or could not be used",
    params: idParams,
    response: z.object({ tenantName: z.string(), mallId: z.string(), tills: z.array(tillSchema), specimens: z.array(specimenSchema) }),
  }),
  addSpecimen: endpoint({
    method: 'POST',
    path: '/staff/tenants/:id/specimens',
    access: 'staff',
    needs: 'claims.review',
    summary: "Vouch for a receipt of a tenant's till. It is read in the background, and earns nothing",
    params: idParams,
    body: specimenFieldsSchema,
    hasImage: true,
    response: specimenSchema,
  }),
  forget: endpoint({
    method: 'DELETE',
    path: '/staff/tills/:id',
    access: 'staff',
    needs: 'claims.review',
    summary: 'Forget a till, with its examples and specimen photos',
    params: uuidParams,
    response: doneSchema,
  }),
};
