import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';

// The preview loads another build of styled-components, so it cannot show that these convert.
test.each([
  ['flex: 1 1 0%', { flexGrow: 1, flexShrink: 1, flexBasis: '0%' }],
  ['flex: 1 0 auto', { flexGrow: 1, flexShrink: 0, flexBasis: 'auto' }],
  ['flex: 1 1 160px', { flexBasis: 160 }],
  ['inset: -4px', { top: -4, right: -4, bottom: -4, left: -4 }],
  ['margin: -8px 0px -4px', { marginTop: -8, marginBottom: -4 }],
  ['aspect-ratio: 0.75', { aspectRatio: 0.75 }],
  ['column-gap: 12px', { columnGap: 12 }],
  ['outline-width: 0px', { outlineWidth: 0 }],
  ['display: none', { display: 'none' }],
  ['box-shadow: 0px 4px 16px rgba(0, 0, 0, 0.25)', { boxShadow: expect.anything() }],
])('"%s" becomes a native style', (declaration, expected) => {
  const Box = styled.View`
    ${declaration};
  `;

  render(<Box testID="box" />);

  const { style } = screen.getByTestId('box', { includeHiddenElements: true }).props;
  expect(StyleSheet.flatten(style)).toMatchObject(expected);
});
