import { z } from 'zod';

// A check's message, where it has one, is a key under `validation` in the app's texts.

export const MAX_PAGE_SIZE = 100;
/** Sent with a claim, so that staff can be shown many accounts on one device. */
export const DEVICE_HEADER = 'device-id';
/** Sent with what the app asks on a timer, which does not keep a staff member signed in. */
export const UNATTENDED_HEADER = 'unattended';
/** Of a reason that staff type for a member to read. */
export const MAX_REASON_LENGTH = 500;

/** Ids that people choose or read: malls, tenants, promos. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const dateSchema = z.iso.date().refine(date => date >= '1900' && date < '2200', 'date');
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time');
const isoInstant = z.iso.datetime({ offset: true });
/** An instant in an answer. A handler may give a Date, which is written as ISO text. */
export const instantSchema = z.union([z.string(), z.date().transform(date => date.toISOString())]).pipe(isoInstant);
/** No zone is more than 14 hours from UTC, and PostgreSQL refuses offsets far past that. */
const REAL_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/;
/** An instant in a request. */
export const instantInputSchema = isoInstant.refine(instant => instant >= '1970' && instant < '2200' && REAL_OFFSET.test(instant), 'date');

/** Trimmed text of limited length. PostgreSQL can store neither NUL nor half of a surrogate pair. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine(value => !/[\0\p{Surrogate}]/u.test(value), 'characters');
export const text = (max: number) => optionalText(max).min(1);

/** Part of an editor's save: the record as it was opened. The save is refused if a colleague has changed it since. */
export const STALE_GUARD = { was: z.record(z.string(), z.unknown()).optional() };

export const idParams = z.object({ id: idSchema });
export const uuidParams = z.object({ id: z.guid() });
export const mallQuery = z.object({ mallId: idSchema.optional() });
export const flagSchema = z.union([z.boolean(), z.stringbool()]);

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(30),
});

export const listOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const doneSchema = z.object({ ok: z.literal(true) });
export const done = () => ({ ok: true }) as const;

/** Every answer with a 4xx or 5xx status. Some refusals add fields of their own. */
export const refusalSchema = z.looseObject({ code: z.string(), reason: z.string() });

/** The 202 answer to a change that waits for a colleague. `id` is the confirmation's. */
export const waitingSchema = z.object({ code: z.literal('awaits_confirmation'), id: z.string(), memberId: z.string() });
export type Waiting = z.infer<typeof waitingSchema>;
export const isWaiting = (answer: unknown): answer is Waiting => waitingSchema.safeParse(answer).success;
