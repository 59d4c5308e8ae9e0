import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from '../../src/theme/theme';
import { DialogProvider } from '../../src/components/sheet/DialogProvider';
import { ToastProvider } from '../../src/components/toast/ToastProvider';

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider theme={darkTheme}>
      <ToastProvider>
        <DialogProvider>{children}</DialogProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}

/** Renders a presentational component in a test, with the theme and the toast and dialog hosts. */
export function renderThemed(element: ReactElement): RenderResult {
  return render(element, { wrapper: Providers });
}
