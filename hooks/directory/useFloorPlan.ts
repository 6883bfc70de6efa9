import { useMemo } from 'react';
import { mallsApi } from '../../domain/api/malls';
import { MINUTE_MS } from '../../domain/common/time';
import type { Mall } from '../../domain/malls/mall';
import { bundledPlan } from '../../domain/plan/demoPlans';
import { type FloorPlan, NO_PLAN } from '../../domain/plan/floorPlan';
import { type Resource, useResource } from '../data/useResource';

const SELDOM_CHANGES = { freshForMs: 5 * MINUTE_MS };

const useBundledPlan = (mall: Mall) => useMemo(() => bundledPlan(mall), [mall]);

export function useFloorPlan(mall: Mall): Resource<FloorPlan> {
  const bundled = useBundledPlan(mall)?.plan;
  const known = mall.hasPlan ? bundled : NO_PLAN;
  const served = useResource(mallsApi.plan, known ? null : { params: { id: mall.id } }, SELDOM_CHANGES);
  return { ...served, data: known ?? served.data };
}

/** The SVG under a floor's units, once it is there. */
export function useFloorDrawing(mall: Mall, floor: string): string | null {
  const key = mall.planImageKeys[floor];
  const bundled = useBundledPlan(mall)?.drawings[key ?? ''];
  const served = useResource(mallsApi.drawing, key && !bundled ? { params: { id: mall.id }, query: { floor } } : null, SELDOM_CHANGES);
  return bundled ?? served.data?.svg ?? null;
}
