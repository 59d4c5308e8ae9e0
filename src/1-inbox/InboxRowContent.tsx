import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { Avatar } from '../components/Avatar';
import { CheckCircle } from '../components/CheckCircle';
import { Chip } from '../components/Chip';
import { CategoryChip, StatusChip } from '../components/FaxChips';
import { FaxThumbnail } from '../components/FaxThumbnail';
import { Fill } from '../components/Fill';
import { Row } from '../components/Row';
import { SearchExcerpt } from '../components/search/SearchExcerpt';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useIsCompact } from '../theme/useIsCompact';
import { joinDetails } from '../utils/text';
import type { RowSummary } from './useRowSummary';

interface InboxRowContentProps {
  fax: Fax;
  summary: RowSummary;
  /** Undefined outside a selection. */
  isChecked?: boolean;
}

const Line = styled(Text)`
  flex: 1 1 0%;
`;

const Chips = styled(Row)`
  margin-top: 4px;
  column-gap: 6px;
`;

export function InboxRowContent({ fax, summary, isChecked }: InboxRowContentProps): ReactElement {
  const { title, subtitle, time, pageCount, assigneeName, replyingLabel } = summary;
  // The time moves to its own line where it would leave no room for a whole number.
  const isCompact = useIsCompact();
  const isSelecting = isChecked !== undefined;
  const assignee = assigneeName ? <Avatar name={assigneeName} size={20} /> : null;
  return (
    <Stack>
      <Row $gap={12}>
        {isSelecting && <CheckCircle isChecked={isChecked} />}
        {!(isSelecting && isCompact) && <FaxThumbnail fax={fax} width={54} />}
        <Fill>
          <Row>
            <Line variant="rowTitle" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.75}>
              {title}
            </Line>
            {!isCompact && <Text variant="caption">{time}</Text>}
          </Row>
          <Row>
            <Line variant="secondary" numberOfLines={1}>
              {subtitle}
            </Line>
            {!isCompact && assignee}
            {!isCompact && <Text variant="caption">{pageCount}</Text>}
          </Row>
          {isCompact && (
            <Row>
              <Line variant="caption">{joinDetails(time, pageCount)}</Line>
              {assignee}
            </Row>
          )}
          <Chips $gap={4} $wrap>
            <StatusChip status={fax.status} />
            {replyingLabel ? (
              <Chip tone="warning" label={replyingLabel} />
            ) : (
              <CategoryChip category={fax.category} />
            )}
            {fax.archived && <Chip tone="muted" label="Archived" />}
          </Chips>
        </Fill>
      </Row>
      {fax.match && <SearchExcerpt match={fax.match} />}
    </Stack>
  );
}
