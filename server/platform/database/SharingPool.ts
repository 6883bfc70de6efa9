import { setImmediate as endOfTurn } from 'node:timers/promises';
import pg from 'pg';

/** Past this a second connection is worth its cost, since the statements on one run in turn. */
const MOST_SHARING = 16;

interface Trip {
  client: Promise<pg.PoolClient>;
  underWay: number;
}

/**
 * Prepared statements that are made outside a transaction in one turn of the event loop share a connection, and so a packet and a
 * wake-up of PostgreSQL. They are the short reads that every request makes. Each still succeeds or fails alone.
 */
export class SharingPool extends pg.Pool {
  private boarding?: Trip;

  override query(...args: unknown[]): never {
    const [config, values] = args as [Partial<pg.QueryConfig>, unknown[]];
    return (config.name ? this.share(config as pg.QueryConfig, values) : Reflect.apply(super.query, this, args)) as never;
  }

  private async share(config: pg.QueryConfig, values: unknown[]): Promise<pg.QueryResult> {
    const trip = (this.boarding ??= { client: this.connectAtEndOfTurn(), underWay: 0 });
    if (++trip.underWay === MOST_SHARING) this.boarding = undefined;
    const client = await trip.client;
    return client.query(config, values).finally(() => --trip.underWay === 0 && client.release());
  }

  private async connectAtEndOfTurn(): Promise<pg.PoolClient> {
    await endOfTurn();
    this.boarding = undefined;
    return this.connect();
  }
}
