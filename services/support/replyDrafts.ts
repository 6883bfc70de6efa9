import { jsonStorage } from '../../repositories/jsonStorage';
import { watchRows } from '../../repositories/watchRows';
import { log } from '../../utils/log';
import { onSignOut } from '../session/session';

type Drafts = Partial<Record<string, string>>;

const ROW = 'reply-drafts';

/** Replies that were typed and not sent, by thread. They last until their writer signs out. */
let drafts: Drafts = {};

function store(all: Drafts): void {
  drafts = all;
  const writing = Object.keys(all).length > 0 ? jsonStorage.write(ROW, all) : jsonStorage.remove(ROW);
  writing.catch(error => log.warn('A draft reply could not be stored', error));
}

onSignOut(() => store({}));

async function load(): Promise<void> {
  drafts = (await jsonStorage.read<Drafts>(ROW)) ?? {};
}

export function restoreReplyDrafts(): Promise<void> {
  watchRows(ROW, load);
  return load();
}

export const replyDraft = (thread: string) => drafts[thread] ?? '';

export function keepReplyDraft(thread: string, text: string): void {
  const { [thread]: _earlier, ...others } = drafts;
  store(text ? { ...others, [thread]: text } : others);
}
