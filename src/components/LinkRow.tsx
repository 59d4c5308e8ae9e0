import styled from 'styled-components/native';

/** Text buttons, centred in a row that wraps. */
export const LinkRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
`;
