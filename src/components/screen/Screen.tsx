import type { ReactElement, ReactNode } from 'react';
import { Fill } from '../Fill';
import { ScreenBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  footer?: ReactNode;
  /** False gives `children` the whole area with no gutters, for a list or a page viewer. */
  isScrollable?: boolean;
};

/** A pushed or modal screen. It has a header when it has a title, `onDismiss` or actions. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  ...header
}: ScreenProps): ReactElement {
  const hasHeader = Boolean(header.title || header.onDismiss || header.actions);
  return (
    <ScreenFrame>
      {hasHeader && <ScreenHeader {...header} />}
      {isScrollable ? (
        <ScreenBody hasFooter={Boolean(footer)}>{children}</ScreenBody>
      ) : (
        <Fill>{children}</Fill>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}
