import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
};

const Container = styled(Row)`
  padding-left: 12px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;

export function SearchField({
  label,
  value,
  onChange,
  placeholder = label,
  autoFocus,
}: SearchFieldProps): ReactElement {
  return (
    <Container>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Container>
  );
}
