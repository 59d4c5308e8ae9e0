import { type ReactElement, type ReactNode, useRef } from 'react';
import styled from 'styled-components/native';
import { formatInteger } from '../../utils/text';
import { Card } from '../Card';
import { Fill } from '../Fill';
import { PlaceholderButtons } from '../PlaceholderButtons';
import { Row } from '../Row';
import { Text } from '../Text';
import { TextInput, type TextInputProps } from '../TextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export type MultilineFieldProps = FieldFrameProps &
  Pick<TextInputProps, 'ref' | 'placeholder' | 'autoFocus' | 'readOnly'> & {
    value: string;
    onChange: (value: string) => void;
    onBlur?: () => void;
    /** Shown in the counter. Longer text is kept, so that the schema can refuse it. */
    maxLength: number;
    /** Adds buttons that insert {sender} and the other placeholders at the caret. */
    hasPlaceholderButtons?: boolean;
    /** A text button beside the counter. */
    action?: ReactNode;
  };

const INPUT_STYLE = { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' } as const;

const Container = styled(Card)<{ $hasError: boolean; $hasLabel: boolean }>`
  margin: ${({ $hasLabel }) => ($hasLabel ? 8 : 0)}px 0px 0px;
  padding: 10px 11px 0px;
  border-width: 1px;
  border-color: ${({ theme, $hasError }) => theme.colors[$hasError ? 'danger' : 'border']};
`;

const Counter = styled(Text)`
  padding: 8px 0px;
`;

const ActionSlot = styled(Fill)`
  align-items: flex-start;
`;

const Placeholders = styled.View`
  padding-top: 4px;
`;

export function MultilineField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  value,
  onChange,
  maxLength,
  hasPlaceholderButtons,
  action,
  ...props
}: MultilineFieldProps): ReactElement {
  const selectionRef = useRef<{ start: number; end: number }>(undefined);

  function insertPlaceholder(placeholder: string): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const caretIndex = start + placeholder.length;
    selectionRef.current = { start: caretIndex, end: caretIndex };
    onChange(value.slice(0, start) + placeholder + value.slice(end));
  }

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage}>
      <Container $hasError={Boolean(errorMessage)} $hasLabel={!isLabelHidden}>
        <TextInput
          multiline
          variant="body"
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          style={INPUT_STYLE}
          value={value}
          onChangeText={onChange}
          onSelectionChange={event => {
            selectionRef.current = event.nativeEvent.selection;
          }}
          {...props}
        />
        <Row>
          <ActionSlot>{action}</ActionSlot>
          <Counter variant="caption" color={value.length > maxLength ? 'danger' : undefined}>
            {formatInteger(value.length)} / {formatInteger(maxLength)}
          </Counter>
        </Row>
      </Container>
      {hasPlaceholderButtons && (
        <Placeholders>
          <PlaceholderButtons onInsert={insertPlaceholder} />
        </Placeholders>
      )}
    </FieldFrame>
  );
}
