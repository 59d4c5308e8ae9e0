import type { ReactElement } from 'react';
import styled, { ThemeProvider } from 'styled-components/native';
import { Fill } from '../components/Fill';
import { TrayIllustration } from '../components/TrayIllustration';
import { darkTheme } from '../theme/theme';

const Container = styled(Fill)`
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Continues the native launch screen, which is dark in either appearance. */
export function LaunchScreen(): ReactElement {
  return (
    <ThemeProvider theme={darkTheme}>
      <Container accessible role="progressbar" aria-label="Opening Faxroom">
        <TrayIllustration size={160} />
      </Container>
    </ThemeProvider>
  );
}
