import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { ScreenPermission } from '../../contexts/ScreenPermission';
import { drawLayer, type OverlayProps, removeLayer } from './layers';

/**
 * Draws its children over the whole app, in `OverlayHost`. A native Modal won't do: iOS presents and dismisses one at a time, and can
 * freeze when a render changes two, and Android 10 doesn't report the keyboard of a Modal's window.
 */
export function Overlay({ children, ...layer }: OverlayProps): null {
  const id = useId();
  // The host lies above the screens, so what a screen provides is carried over.
  const content = (
    <NavigationContext value={use(NavigationContext)}>
      <NavigationRouteContext value={use(NavigationRouteContext)}>
        <ScreenPermission value={use(ScreenPermission)}>{children}</ScreenPermission>
      </NavigationRouteContext>
    </NavigationContext>
  );
  useLayoutEffect(() => drawLayer({ ...layer, id, children: content }));
  useLayoutEffect(() => {
    // Otherwise typing would go on in a field that is covered.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);
  return null;
}
