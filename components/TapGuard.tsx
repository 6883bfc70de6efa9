import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Stack } from './Stack';

/** Longer than the gap within a double tap, and shorter than it takes to read what has appeared. */
const GUARD_MS = 600;

/** Guarded from mounting, or a new `resetKey`, until GUARD_MS have passed with no `prolong`, so that a run of impatient taps never outlasts it. */
export function useTapGuard(resetKey?: unknown) {
  const [strayTaps, setStrayTaps] = useState<number | null>(0);
  const [guardedKey, setGuardedKey] = useState(resetKey);
  if (guardedKey !== resetKey) {
    setGuardedKey(resetKey);
    setStrayTaps((strayTaps ?? 0) + 1);
  }
  useEffect(() => {
    if (strayTaps === null) return;
    const timer = setTimeout(() => setStrayTaps(null), GUARD_MS);
    return () => clearTimeout(timer);
  }, [strayTaps]);
  return { isGuarded: strayTaps !== null, prolong: () => setStrayTaps(count => (count === null ? null : count + 1)) };
}

/** Lies over its parent, and takes the taps that were meant for whatever stood there before. */
export function TapShield({ guard }: { guard: ReturnType<typeof useTapGuard> }) {
  return guard.isGuarded ? <Pressable aria-hidden tabIndex={-1} onPress={guard.prolong} style={StyleSheet.absoluteFill} /> : null;
}

/** For buttons that can appear under a finger and can't be undone. A new `resetKey` guards them again. */
export function TapGuard({ resetKey, children }: { resetKey?: unknown; children: ReactNode }) {
  const guard = useTapGuard(resetKey);
  return (
    <Stack gap="sm">
      {children}
      <TapShield guard={guard} />
    </Stack>
  );
}
