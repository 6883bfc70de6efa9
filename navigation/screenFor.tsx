import { type ComponentType, useEffect, useState } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/Skeleton';
import { AccountGate } from '../screens/account/AccountGate';
import { PERMISSION_FOR } from '../screens/menu/staffScreens';
import type { Route } from './route';

/** A route's screen, loaded on first use, behind its sign-in gate and its own error boundary. */
function screenFor(name: string, route: Route): ComponentType {
  let loaded: ComponentType | undefined;

  // Not Suspense, which keeps its fallback up for 300 ms however soon the code arrives.
  function Loaded(props: object) {
    const [Content, setContent] = useState(() => loaded);
    useEffect(() => {
      route.load().then(
        screen => setContent(() => (loaded = screen as ComponentType)),
        // Thrown while rendering, so that the boundary sees it.
        (error: unknown) =>
          setContent(() => {
            throw error;
          })
      );
    }, []);
    if (Content) return <Content {...props} />;
    return (
      <Screen hasTopInset={route.hasHeader === false}>
        <SkeletonRows />
      </Screen>
    );
  }

  return function RouteScreen(props: object) {
    const content = <Loaded {...props} />;
    return (
      <ErrorBoundary>
        {route.needs ? (
          <AccountGate needs={route.needs} permission={PERMISSION_FOR[name]}>
            {content}
          </AccountGate>
        ) : (
          content
        )}
      </ErrorBoundary>
    );
  };
}

export function screensFor<Name extends string>(routes: Record<Name, Route>) {
  return (Object.entries(routes) as [Name, Route][]).map(([name, route]) => ({ name, route, component: screenFor(name, route) }));
}
