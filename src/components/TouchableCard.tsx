import styled from 'styled-components/native';
import { cardStyle, type CardStyleProps } from './Card';
import { Touchable } from './Touchable';

/** A card that is one control. For a card with a button in it, put a `Touchable` in a `Card`. */
export const TouchableCard = styled(Touchable)<CardStyleProps>`
  ${cardStyle}
`;
