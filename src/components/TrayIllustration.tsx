import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { DARK_COLORS } from '../theme/colors';
import { IllustratedPage } from './IllustratedPage';

const VIEW_BOX_SIZE = 230;

const TRAY_OUTLINE =
  'M6 137H62Q67 137 69 142L76 158Q78 163 83 163H147Q152 163 154 158L161 142Q163 137 168 137H224' +
  'Q230 137 230 143V217Q230 229 218 229H12Q0 229 0 217V143Q0 137 6 137Z';

/** The app's emblem: two faxes in a red tray. `size` is its width and height. */
export function TrayIllustration({ size = VIEW_BOX_SIZE }: { size?: number }): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <G transform="translate(18 34) rotate(-9)">
          <IllustratedPage title="Purchase order" fill={isDark ? '#595959' : '#CFCBC4'} />
        </G>
        <G transform="translate(74 1) rotate(5)">
          <IllustratedPage title="Fax cover sheet" fill={colors.paper} />
        </G>
        <Path d={TRAY_OUTLINE} fill={colors.primary} />
        <Circle cx={204} cy={205} r={6} fill={DARK_COLORS.accent} />
      </Svg>
    </View>
  );
}
