import { Suspense, use, type ComponentType } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { SkeletonRows } from '../components/Skeleton';
import { AccountGate } from '../screens/account/AccountGate';
import type { Route } from './route';

/** A route's screen, loaded on first use, behind its sign-in gate and its own error boundary. */
function screenFor(route: Route): ComponentType {
  let loading: Promise<ComponentType> | undefined;

  function Loaded(props: object) {
    const Content = use((loading ??= route.load() as Promise<ComponentType>));
    return <Content {...props} />;
  }

  return function RouteScreen(props: object) {
    const content = <Loaded {...props} />;
    const skeleton = (
      <Screen hasTopInset={route.hasHeader === false}>
        <SkeletonRows />
      </Screen>
    );
    return (
      <ErrorBoundary onRetry={() => (loading = undefined)}>
        <Suspense fallback={skeleton}>{route.needs ? <AccountGate needs={route.needs}>{content}</AccountGate> : content}</Suspense>
      </ErrorBoundary>
    );
  };
}

export function screensFor<Name extends string>(routes: Record<Name, Route>) {
  return (Object.entries(routes) as [Name, Route][]).map(([name, route]) => ({ name, route, component: screenFor(route) }));
}
