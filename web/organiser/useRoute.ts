import { useEffect, useState, useSyncExternalStore } from 'react';

export const LIST_ROUTE = '';
export const NEW_EVENT_ROUTE = 'new';

function subscribeToHash(onChange: () => void) {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

const getRequestedRoute = () => location.hash.slice(1);

/**
 * The route is the URL fragment: one of the constants above, or an event code.
 * While `isBlocked`, leaving needs a confirmation.
 */
export function useRoute(isBlocked: boolean) {
  const requestedRoute = useSyncExternalStore(
    subscribeToHash,
    getRequestedRoute,
  );
  const [route, setRoute] = useState(requestedRoute);
  if (route !== requestedRoute && !isBlocked) setRoute(requestedRoute);

  useEffect(() => {
    if (!isBlocked) return;
    const blockUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', blockUnload);
    return () => window.removeEventListener('beforeunload', blockUnload);
  }, [isBlocked]);

  return {
    route,
    isLeavePending: route !== requestedRoute,
    confirmLeave: () => setRoute(requestedRoute),
    cancelLeave: () => location.assign(`#${route}`),
    /** Needs no confirmation. */
    replaceRoute(nextRoute: string) {
      location.replace(`#${nextRoute}`);
      setRoute(nextRoute);
    },
  };
}
