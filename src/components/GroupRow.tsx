import type { ReactElement, ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type GroupRowProps = Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'testID'
> & {
  label: string;
  icon?: IconName;
  caption?: string;
  value?: string;
  /** Defaults to true for a row with `onPress` and no `trailing`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  /** May be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
};

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const StaticRow = styled.View`
  ${rowStyle}
`;

const TouchableRow = styled(Touchable)`
  ${rowStyle}
`;

const Labels = styled.View`
  flex: 1 1 0%;
  padding: 14px 0px 13px;
`;

// A value that does not fit beside its label moves below it, so that neither breaks in a word.
const LabelLine = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
`;

const LineText = styled(Text)`
  flex-shrink: 1;
`;

export function GroupRow({
  label,
  icon,
  caption,
  value,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive = false,
  isDisabled,
  ...props
}: GroupRowProps): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Labels>
        <LabelLine>
          <LineText color={isDestructive ? 'danger' : 'text'}>{label}</LineText>
          {value ? <LineText variant="caption">{value}</LineText> : null}
        </LabelLine>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Labels>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textMuted" />}
    </>
  );
  if (!onPress) {
    return <StaticRow testID={props.testID}>{content}</StaticRow>;
  }
  return (
    <TouchableRow onPress={onPress} disabled={isDisabled} {...props}>
      {content}
    </TouchableRow>
  );
}
