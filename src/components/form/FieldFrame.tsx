import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Note } from '../Note';
import { Text } from '../Text';

export type FieldFrameProps = {
  label: string;
  isLabelHidden?: boolean;
  /** Shown below the field while there is no error. */
  hint?: string;
  errorMessage?: string;
};

const Message = styled.View`
  padding-top: 8px;
`;

/** A field's serif label, and its hint or error. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      {!isLabelHidden && (
        <Text variant="fieldLabel" color={errorMessage ? 'danger' : undefined}>
          {label}
        </Text>
      )}
      {children}
      {errorMessage || hint ? (
        <Message>
          {errorMessage ? (
            <Note icon="alert-circle" color="danger" text={errorMessage} />
          ) : (
            <Note text={hint ?? ''} />
          )}
        </Message>
      ) : null}
    </View>
  );
}
