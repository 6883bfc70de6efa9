import { sql } from 'drizzle-orm';
import { text, timestamp } from 'drizzle-orm/pg-core';

/** No default: every instant comes from the injected clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const textList = <Item extends string = string>() =>
  text()
    .array()
    .$type<Item[]>()
    .notNull()
    .default(sql`'{}'`);
