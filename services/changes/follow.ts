import { MEMBER_TOPICS, type Topic } from '../../domain/api/changes';
import { isInForeground, onBackground, onForeground, onReconnect } from '../device/connectivity';
import { session } from '../session/session';
import { askForChanges } from './askForChanges';
import { withHoldingPlace } from './withHoldingPlace';

export const USUAL_WITHIN_MS = 15_000;

export interface Follower {
  topic: Topic;
  /** How late it may hear while no request can be held, as when the server is down or full. */
  withinMs: number;
  /** It goes on while the app is hidden. */
  isKeptHidden?: boolean;
  /** The topic may have changed. */
  onChange(): void;
}

/** One chain of requests, each of which continues where the last one ended. */
interface Chain {
  token: string;
  isHidden: boolean;
  /** What the request under way asks about. */
  topics: Topic[];
  pause?: { withinMs: number; end(): void };
  stopping: AbortController;
}

const followers = new Set<Follower>();
let chain: Chain | undefined;

const listening = () => [...followers].filter(({ isKeptHidden }) => isKeptHidden || isInForeground());
const shortestWithinMs = () => Math.min(USUAL_WITHIN_MS, ...listening().map(({ withinMs }) => withinMs));

/** A member's own topics seldom change, so they are always asked about, and a new screen needs no new request. */
const wantedTopics = () => [...new Set([...(isInForeground() ? MEMBER_TOPICS : []), ...listening().map(({ topic }) => topic)])];

function pause(own: Chain, share: number): Promise<void> {
  const withinMs = shortestWithinMs();
  return new Promise<void>(resolve => {
    const timer = setTimeout(resolve, withinMs * share);
    own.pause = { withinMs, end: () => resolve(clearTimeout(timer)) };
  }).finally(() => (own.pause = undefined));
}

async function run(own: Chain): Promise<void> {
  const { signal } = own.stopping;
  let since: string | undefined;
  while (!signal.aborted) {
    own.topics = wantedTopics();
    const ask = (mayHold: boolean) => askForChanges({ topics: own.topics, since, mayHold, signal });
    // It rejects only for a chain that was stopped while it waited for a place.
    const outcome = await withHoldingPlace({ isHidden: own.isHidden, signal }, ask).catch(() => undefined);
    if (signal.aborted) return;
    since = outcome?.cursor;
    for (const follower of listening()) if (outcome?.changed.includes(follower.topic)) follower.onChange();
    const { pauseShare = 1 } = outcome ?? {};
    if (pauseShare > 0) await pause(own, pauseShare);
  }
}

function stop(): void {
  chain?.stopping.abort();
  chain?.pause?.end();
  chain = undefined;
}

function adjust(): void {
  const { token } = session.getState();
  const isHidden = !isInForeground();
  if (!token || listening().length === 0) return stop();
  const { topics = [], pause } = chain ?? {};
  if (chain?.token === token && chain.isHidden === isHidden && wantedTopics().every(topic => topics.includes(topic))) {
    if (pause && shortestWithinMs() < pause.withinMs) pause.end();
    return;
  }
  stop();
  chain = { token, isHidden, topics: [], stopping: new AbortController() };
  void run(chain);
}

/** After the others of this turn, since a screen's followers come and go together. */
const adjustSoon = () => void Promise.resolve().then(adjust);

session.subscribe(adjust);
onForeground(adjust);
onBackground(adjust);
onReconnect(() => {
  stop();
  adjust();
});

/** Calls back when the server says that a topic has changed. All followers share one held request. Returns the function that ends this. */
export function follow(follower: Follower): () => void {
  followers.add(follower);
  adjustSoon();
  return () => {
    followers.delete(follower);
    adjustSoon();
  };
}
