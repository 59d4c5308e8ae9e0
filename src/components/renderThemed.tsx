import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from '../theme/theme';
import { DialogProvider } from './sheet/DialogProvider';
import { ToastProvider } from './toast/ToastProvider';

/** Renders a presentational component in a test, with the theme and the toast and dialog hosts. */
export function renderThemed(element: ReactElement): RenderResult {
  return render(
    <ThemeProvider theme={darkTheme}>
      <ToastProvider>
        <DialogProvider>{element}</DialogProvider>
      </ToastProvider>
    </ThemeProvider>,
  );
}
