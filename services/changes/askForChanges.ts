import { changesApi, MAX_HOLD_SECONDS, MEMBER_TOPICS, PULSE_MS, type Topic } from '../../domain/api/changes';
import { callApi } from '../api/callApi';

const SILENCE_MS = PULSE_MS + 4_000;

export interface Question {
  topics: Topic[];
  since: string | undefined;
  mayHold: boolean;
  signal: AbortSignal;
}

export interface Outcome {
  changed: Topic[];
  /** Left out after a failure, so that the next answer names every topic. */
  cursor?: string;
  /** Before asking again, as a share of the time within which followers must hear. */
  pauseShare: number;
}

// Of random length, so that apps which were answered together don't return together.
const pauseBetween = (least: number, most: number) => least + (most - least) * Math.random();
const pauseToRetry = () => pauseBetween(0.4, 0.8);
const pauseForCrowd = () => pauseBetween(0.7, 0.9);

/** It never rejects. A connection that has lost its pulse is given up, since a network may drop one without a word. */
export async function askForChanges({ topics, since, mayHold, signal }: Question): Promise<Outcome> {
  const request = new AbortController();
  const giveUp = () => request.abort();
  let silence: ReturnType<typeof setTimeout> | undefined;
  function onPulse() {
    clearTimeout(silence);
    if (!request.signal.aborted) silence = setTimeout(giveUp, SILENCE_MS);
  }
  signal.addEventListener('abort', giveUp);
  if (signal.aborted) giveUp();
  onPulse();
  const wait = mayHold ? MAX_HOLD_SECONDS : 0;
  const askedAt = Date.now();
  try {
    const query = { topics: topics.join(), since, wait };
    const answer = await callApi(changesApi.since, { query }, { isUnattended: true, signal: request.signal, onPulse });
    const isCutShort = answer.changed.length === 0 && Date.now() - askedAt < wait * 1_000 - PULSE_MS;
    // Thousands may be fetching the same announcement, and go first. Staff's topics have no time to spare for that.
    const mayBeInCrowd = answer.changed.join() === 'inbox' && since !== undefined && topics.length <= MEMBER_TOPICS.length;
    return { ...answer, pauseShare: !mayHold || isCutShort ? pauseToRetry() : mayBeInCrowd ? pauseForCrowd() : 0 };
  } catch {
    return { changed: [], pauseShare: request.signal.aborted ? 0 : pauseToRetry() };
  } finally {
    signal.removeEventListener('abort', giveUp);
    clearTimeout(silence);
  }
}
