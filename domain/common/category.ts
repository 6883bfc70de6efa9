import { z } from 'zod';

/** One vocabulary for tenants, promos, event tags and members' interests. */
export const CATEGORIES = ['home_living', 'fashion', 'lifestyle', 'kids', 'entertainment', 'culinary'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
