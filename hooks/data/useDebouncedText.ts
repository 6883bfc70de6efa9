import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** Follows what is typed once typing pauses. */
export function useDebouncedText(typed: string, pauseMs = TYPING_PAUSE_MS): string {
  const [text, setText] = useState(typed);
  useEffect(() => {
    const follow = debounce(setText, pauseMs);
    follow(typed);
    return follow.cancel;
  }, [typed, pauseMs]);
  return text;
}
