import type { ReactElement } from 'react';
import { AppProviders } from './navigation/AppProviders';
import { Root } from './navigation/Root';
import type { Services } from './services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <Root />
    </AppProviders>
  );
}
