import { eq } from 'drizzle-orm';
import type { FloorPlan } from '../../../domain/plan/floorPlan';
import type { Context } from '../../platform/context/Context';
import { firstOrNotFound } from '../../platform/refusals/Refusal';
import { planOf } from './queries';
import { malls } from './tables';

const mallOr404 = async ({ db }: Context, id: string) => firstOrNotFound(await db.select().from(malls).where(eq(malls.id, id)));

export async function showPlan(ctx: Context, mallId: string): Promise<FloorPlan> {
  await mallOr404(ctx, mallId);
  return planOf(ctx.db, mallId);
}

export async function showDrawing(ctx: Context, mallId: string, floor: string): Promise<{ svg: string | null }> {
  const key = new Map(Object.entries((await mallOr404(ctx, mallId)).planImageKeys)).get(floor);
  const drawing = key === undefined ? null : await ctx.media.get(key);
  return { svg: drawing?.toString() ?? null };
}
