import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useServices } from '../ui/contexts';

/**
 * Wraps a component whose module imports Skia. It renders nothing until Skia and the module have
 * loaded. Unlike React.lazy, it is not delayed by Suspense's 300 ms reveal throttle.
 */
export function createLazySkiaComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let cachedComponent: ComponentType<Props> | undefined;

  async function loadComponent(loadSkia: () => Promise<void>): Promise<ComponentType<Props>> {
    await loadSkia();
    cachedComponent = await importComponent();
    return cachedComponent;
  }

  return function LazySkiaComponent(props: Props): ReactElement | null {
    const { loadSkia } = useServices();
    const [{ Component, error }, setResult] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: cachedComponent });

    useEffect(() => {
      if (Component) return;
      loadComponent(loadSkia).then(
        (loaded) => setResult({ Component: loaded }),
        (cause: unknown) => setResult({ error: cause }),
      );
    }, [Component, loadSkia]);

    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  };
}
