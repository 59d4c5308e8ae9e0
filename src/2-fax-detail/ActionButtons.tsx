import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { GroupRow } from '../components/GroupRow';
import { RowGroup } from '../components/RowGroup';
import { Stack } from '../components/Stack';
import type { DetailAction, ReplyActions } from './useDetailActions';

interface ActionsProps {
  actions: DetailAction[];
}

/** With `isStacked`, "Reply by fax" has a line to itself. */
export function ReplyButtons({
  fax,
  call,
  text,
  isStacked,
}: ReplyActions & { isStacked?: boolean }): ReactElement {
  return (
    <Stack>
      {isStacked && <Button {...fax} />}
      <ButtonRow>
        {!isStacked && <Button {...fax} />}
        <Button variant="outlined" {...call} />
        <Button variant="outlined" {...text} />
      </ButtonRow>
    </Stack>
  );
}

export function QuickActions({ actions }: ActionsProps): ReactElement | null {
  if (actions.length === 0) {
    return null;
  }
  return (
    <ButtonRow>
      {actions.map(action => (
        <Button key={action.label} variant="outlined" size="small" {...action} />
      ))}
    </ButtonRow>
  );
}

export function ActionList({ actions }: ActionsProps): ReactElement {
  return (
    <RowGroup>
      {actions.map(action => (
        <GroupRow key={action.label} hasChevron={false} {...action} />
      ))}
    </RowGroup>
  );
}
