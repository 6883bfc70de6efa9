import type { FastifyInstance } from 'fastify';
import { Counter, Gauge, Registry } from 'prom-client';
import type { Context } from '../context/Context';
import { probe } from '../database/probe';
import { refusal } from '../refusals/Refusal';
import { sha256 } from '../secrets';
import type { Feature, Metric } from './Feature';

function ofThisProcess({ vitals, codes }: Context): Metric[] {
  const freeBytes = vitals.freeBytes();
  const sends = (outcome: 'sent' | 'failed') => (codes.records ?? []).map(record => ({ value: record[outcome], channel: record.channel }));
  return [
    { name: 'codes_sent_total', help: 'One-time codes that this process has sent', samples: sends('sent') },
    { name: 'codes_failed_total', help: 'One-time codes that this process could not send', samples: sends('failed') },
    {
      name: 'disk_free_bytes',
      help: 'Free space on the fullest disk in use',
      samples: freeBytes === undefined ? [] : [{ value: freeBytes }],
    },
    {
      name: 'clock_jump_seconds',
      help: "The machine's clock less the time that is kept",
      samples: [{ value: vitals.clockJumpMs() / 1_000 }],
    },
  ];
}

/** The process's own figures matter most when the database gives none. */
async function ofTheDatabase(ctx: Context, features: Feature[]): Promise<Metric[]> {
  const measuring = Promise.all(features.map(feature => feature.metrics?.(ctx) ?? []));
  const measured = await probe(measuring).catch((err: unknown) => ctx.log.error({ err }, 'metrics failed'));
  return [
    { name: 'database_up', help: 'Whether the database answers', samples: [{ value: measured ? 1 : 0 }] },
    ...(measured?.flat() ?? []),
  ];
}

function registryOf(metrics: Metric[]): Registry {
  const registry = new Registry();
  for (const { name, help, samples } of metrics) {
    if (!samples[0]) continue;
    const labelNames = Object.keys(samples[0]).filter(label => label !== 'value');
    const options = { name: `loyalty_${name}`, help, labelNames, registers: [registry] };
    const metric = name.endsWith('_total') ? new Counter(options) : new Gauge(options);
    for (const { value, ...labels } of samples) metric.inc(labels, value);
  }
  return registry;
}

/** Behind a proxy every request comes from this machine, so only the token opens it. Without one there is no such route. */
export function serveMetrics(app: FastifyInstance, ctx: Context, features: Feature[], token: string | undefined): void {
  if (!token) return;
  app.get('/metrics', { schema: { hide: true } }, async ({ headers }, reply) => {
    // Hashes, so that the time of the comparison says nothing of the token.
    if (sha256(headers.authorization ?? '') !== sha256(`Bearer ${token}`)) throw refusal(401, 'sign_in_required.metrics');
    const registry = registryOf([...ofThisProcess(ctx), ...(await ofTheDatabase(ctx, features))]);
    return reply.headers({ 'content-type': registry.contentType, 'cache-control': 'no-store' }).send(await registry.metrics());
  });
}
