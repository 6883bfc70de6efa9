import { useEffect } from 'react';
import { useIsShown } from '../../contexts/useIsShown';
import { keepScreenLit } from '../../services/device/litScreen';

/** For a code that a scanner must read, while its screen is shown. */
export function useLitScreen(): void {
  const isShown = useIsShown();
  useEffect(() => (isShown ? keepScreenLit() : undefined), [isShown]);
}
