import styled from 'styled-components/native';

/** Takes the remaining space of its row or column. */
export const Fill = styled.View`
  flex: 1 1 0%;
`;
