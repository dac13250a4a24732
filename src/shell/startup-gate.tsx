import { type QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { getSettings } from '../data/settings';
import { openStore, type Store } from '../data/store';
import { SettingsContext, StoreContext, useServices, useStore } from '../ui/contexts';
import { createQueryClient } from '../ui/queries';
import { FailureScreen } from './failure-screen';

type Startup =
  | { status: 'opening' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; store: Store; queryClient: QueryClient };

function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const { data, error } = useQuery({
    queryKey: ['settings'],
    queryFn: () => store.read(getSettings),
  });
  if (data) return <SettingsContext value={data}>{children}</SettingsContext>;
  return error && <FailureScreen error={error} />;
}

/** Renders `children` once the collection is open. */
export function StartupGate({
  onReady,
  children,
}: PropsWithChildren<{ onReady?: (store: Store) => void }>): ReactNode {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    openStore(services).then(
      (store) => {
        setStartup({ status: 'open', store, queryClient: createQueryClient(store) });
        onReady?.(store);
        void store.sweep();
      },
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services, onReady]);

  if (startup.status === 'opening') return null;
  if (startup.status === 'failed') return <FailureScreen error={startup.error} />;
  return (
    <StoreContext value={startup.store}>
      <QueryClientProvider client={startup.queryClient}>
        <SettingsProvider>{children}</SettingsProvider>
      </QueryClientProvider>
    </StoreContext>
  );
}
