import { type Context, createContext, useContext } from 'react';
import type { Settings } from '../data/settings';
import type { Store } from '../data/store';
import type { Services } from '../services';

export const ServicesContext = createContext<Services | null>(null);
export const StoreContext = createContext<Store | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('The context has no provider above this component');
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useStore(): Store {
  return useRequiredContext(StoreContext);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext);
}
