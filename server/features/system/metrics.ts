import type { Context } from '../../platform/context/Context';
import type { Metric } from '../../platform/host/Feature';
import { discardedImages } from '../../platform/media/tables';
import { requireHealthy } from './health';

export async function systemMetrics(ctx: Context): Promise<Metric[]> {
  const { db, jobs } = ctx;
  const healthy = await requireHealthy(ctx).then(
    () => 1,
    () => 0
  );
  const queues = await jobs.backlog();
  const byJob = (figure: 'waiting' | 'oldestSeconds') => queues.map(queue => ({ value: queue[figure], queue: queue.name }));
  return [
    { name: 'healthy', help: 'Whether /health answers 200', samples: [{ value: healthy }] },
    { name: 'jobs_waiting', help: 'Jobs that are due', samples: byJob('waiting') },
    { name: 'queue_age_seconds', help: 'How long the oldest job that is due has waited', samples: byJob('oldestSeconds') },
    {
      name: 'images_to_remove',
      help: 'Discarded images whose files are still there',
      samples: [{ value: await db.$count(discardedImages) }],
    },
  ];
}
