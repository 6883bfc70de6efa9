import { useMemo } from 'react';
import { mallsApi } from '../../domain/api/malls';
import { MINUTE_MS } from '../../domain/common/time';
import type { Mall } from '../../domain/malls/mall';
import { bundledPlan } from '../../domain/plan/demoPlans';
import type { FloorPlan } from '../../domain/plan/floorPlan';
import { type Resource, useResource } from '../data/useResource';

const SELDOM_CHANGES = { freshForMs: 5 * MINUTE_MS };

const useBundledPlan = (mall: Mall) => useMemo(() => bundledPlan(mall), [mall]);

export function useFloorPlan(mall: Mall): Resource<FloorPlan> {
  const bundled = useBundledPlan(mall);
  const served = useResource(mallsApi.plan, bundled ? null : { params: { id: mall.id } }, SELDOM_CHANGES);
  return { ...served, data: bundled?.plan ?? served.data };
}

/** The SVG under a floor's units, once it is there. */
export function useFloorDrawing(mall: Mall, floor: string): string | null {
  const key = mall.planImageKeys[floor];
  const bundled = useBundledPlan(mall)?.drawings[key ?? ''];
  const served = useResource(mallsApi.drawing, key && !bundled ? { params: { id: mall.id }, query: { floor } } : null, SELDOM_CHANGES);
  return bundled ?? served.data?.svg ?? null;
}
