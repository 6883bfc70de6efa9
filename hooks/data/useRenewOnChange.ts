import { useEffect, useRef } from 'react';
import { type Change, renewAfter } from '../../services/cache/changes';

/** Takes a new value of something followed as news of these changes. Its first value is no news. */
export function useRenewOnChange(value: string | undefined, ...changes: Change[]): void {
  const seen = useRef(value);
  useEffect(() => {
    if (seen.current && value && seen.current !== value) void renewAfter(...changes);
    seen.current = value;
  });
}
