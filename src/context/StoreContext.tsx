import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Repository } from '../storage/repository';
import { Store } from './Store';

interface StoreProviderProps {
  repository: Repository;
  children: ReactNode;
}

export const StoreContext = createContext<Store | null>(null);

export function StoreProvider({ repository, children }: StoreProviderProps): ReactElement {
  const [store] = useState(() => new Store(repository));
  useEffect(() => void store.loadStoredData(), [store]);
  return <StoreContext value={store}>{children}</StoreContext>;
}
