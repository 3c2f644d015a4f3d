import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

export const SessionContext = createContext(null);

// NetInfo never forbids an attempt, and a failed request shows Retry at once.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false };

/** Mount it with `key={session.id}`, so that each session has its own query cache. */
export const SessionProvider = ({ session, children }) => {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: REQUEST_OPTIONS,
          mutations: REQUEST_OPTIONS,
        },
      }),
  );

  // A pull follows every edit, live update, reconnection and return to the foreground, so it is
  // the one signal that server lists can be stale.
  useEffect(() => {
    const getLastPulledAt = () =>
      session.store.getState().serverData.lastPulledAt;
    let lastPulledAt = getLastPulledAt();
    return session.store.subscribe(() => {
      if (getLastPulledAt() !== lastPulledAt) {
        lastPulledAt = getLastPulledAt();
        queryClient.invalidateQueries();
      }
    });
  }, [session, queryClient]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <Provider store={session.store}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </SessionContext>
  );
};
