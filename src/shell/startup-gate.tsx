import { type QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { getSettings } from '../data/settings';
import { openStore, type Store } from '../data/store';
import { SettingsContext, StoreContext, useServices, useStore } from '../ui/contexts';
import { createQueryClient } from '../ui/queries';

function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const { data } = useQuery({ queryKey: ['settings'], queryFn: () => store.read(getSettings) });
  return data && <SettingsContext value={data}>{children}</SettingsContext>;
}

/** Renders `children` once the collection is open, and closes it on unmount. */
export function StartupGate({
  onReady,
  children,
}: PropsWithChildren<{ onReady?: (store: Store) => void }>): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [opened, setOpened] = useState<{ store: Store; queryClient: QueryClient } | null>(null);

  useEffect(() => {
    const opening = openStore(services).then((store) => {
      setOpened({ store, queryClient: createQueryClient(store) });
      onReady?.(store);
      void store.sweep();
      return store;
    }, showBoundary);
    return () => void opening.then((store) => store?.database.close());
  }, [services, onReady, showBoundary]);

  if (!opened) return null;
  return (
    <StoreContext value={opened.store}>
      <QueryClientProvider client={opened.queryClient}>
        <SettingsProvider>{children}</SettingsProvider>
      </QueryClientProvider>
    </StoreContext>
  );
}
