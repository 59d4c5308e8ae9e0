import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../Fill';
import { Row } from '../Row';
import { Text } from '../Text';
import { useToastClearance } from '../toast/useToastClearance';
import { ScreenBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';

type TabScreenProps = {
  title: string;
  subtitle?: string;
  /** `IconButton`s beside the title. */
  actions?: ReactNode;
  /** Replaces the large title, for example with a `ScreenHeader` during a selection. */
  header?: ReactNode;
  footer?: ReactNode;
  /** True puts `children` in a `ScreenBody`. Otherwise they bring their own gutters and scrolling. */
  isScrollable?: boolean;
  children: ReactNode;
};

const Column = styled(Fill)`
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.maxContentWidth}px;
`;

const Header = styled.View`
  padding: 2px 6px 6px ${({ theme }) => theme.gutter}px;
`;

export function TabScreen({
  title,
  subtitle,
  actions,
  header,
  footer,
  isScrollable = false,
  children,
}: TabScreenProps): ReactElement {
  useToastClearance();
  return (
    <ScreenFrame>
      <Column>
        {header || (
          <Header>
            <Row $gap={0}>
              <Fill>
                <Text variant="screenTitle" role="heading">
                  {title}
                </Text>
              </Fill>
              {actions}
            </Row>
            {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          </Header>
        )}
        {isScrollable ? (
          <ScreenBody hasFooter={Boolean(footer)}>{children}</ScreenBody>
        ) : (
          <Fill>{children}</Fill>
        )}
      </Column>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
