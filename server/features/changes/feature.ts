import { changesApi, type Topic } from '../../../domain/api/changes';
import { accessKey, forgetOldChanges, HAS_OLD_CHANGES, memberKey } from '../../platform/changes/changeLog';
import type { Interest } from '../../platform/changes/Watch';
import type { Feature } from '../../platform/host/Feature';
import type { JsonCall } from '../../platform/http/Router';
import { notifications } from '../notifications/tables';
import { keysOf, SOURCES } from './topics';

function awaitChanges({ caller, query, watching }: JsonCall<typeof changesApi.since>) {
  const topics = [...new Set(query.topics.split(',') as Topic[])];
  const topicsOf = (keys: string[]) => topics.filter(topic => keysOf(topic, caller).some(key => keys.includes(key)));
  const interest: Interest = {
    keys: [...new Set(topics.flatMap(topic => keysOf(topic, caller)))],
    seconds: query.wait,
    gapMsOf: key => (key === accessKey(caller.id) ? 0 : Math.min(...topicsOf([key]).map(topic => SOURCES[topic].gapMs ?? 0))),
    isCrowded: key => key === memberKey(notifications, caller.id),
  };
  return watching(interest, async watch => {
    await watch.catchUp(query.since);
    const changed = topicsOf(await watch.next());
    return { changed, cursor: watch.cursor };
  });
}

export const changesFeature: Feature = {
  routes: router => router.handle(changesApi.since, awaitChanges),
  sweeps: [{ hasWork: () => HAS_OLD_CHANGES, run: ({ db }) => forgetOldChanges(db) }],
};
