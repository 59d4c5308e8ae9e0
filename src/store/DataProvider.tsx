import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { useServices } from '../services';
import { startDataLayer, type DataLayer } from './dataLayer';

interface DataProviderProps {
  children: ReactNode;
  /** Shown until the stored state is restored. It cannot use the data hooks. */
  fallback?: ReactNode;
}

export function DataProvider({ children, fallback = null }: DataProviderProps): ReactNode {
  const services = useServices();
  const [dataLayer, setDataLayer] = useState<DataLayer>();

  useEffect(() => {
    let isMounted = true;
    const started = startDataLayer(services, AsyncStorage);
    started.then(startedLayer => isMounted && setDataLayer(startedLayer));
    return () => {
      isMounted = false;
      started.then(startedLayer => startedLayer.stop());
    };
  }, [services]);

  if (!dataLayer) {
    return fallback;
  }
  return (
    <StoreProvider store={dataLayer.store}>
      <QueryClientProvider client={dataLayer.queryClient}>{children}</QueryClientProvider>
    </StoreProvider>
  );
}
