import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { useIsTablet } from '../../theme/useIsTablet';
import { useTransitionDuration } from '../../theme/useTransitionDuration';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Gutter } from '../screen/Gutter';
import { Text } from '../Text';
import { ModalWindow } from './ModalWindow';

export type SheetProps = {
  isOpen: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as search results do. */
  isFullHeight?: boolean;
  children?: ReactNode;
};

const TABLET_WIDTH = 480;
const CORNER_RADIUS = 16;
const ENTER_KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: 32 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

const Backdrop = styled.Pressable`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  background-color: ${({ theme }) => theme.colors.backdrop};
`;

const TitleRow = styled(Row)`
  align-items: flex-start;
  padding: 8px 6px 4px ${({ theme }) => theme.gutter}px;
`;

const Title = styled(Text)`
  flex: 1 1 0%;
  padding: 8px 0px;
`;

const Section = styled(Gutter)`
  padding-bottom: 12px;
`;

/**
 * Rises from the bottom on a phone and is centred on a tablet. Its content is mounted only while it
 * is open.
 */
export function Sheet({
  isOpen,
  title,
  onClose,
  header,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const animationDuration = useTransitionDuration();
  if (!isOpen) {
    return null;
  }

  const frameStyle: ViewStyle = {
    flex: 1,
    alignItems: 'center',
    justifyContent: isTablet ? 'center' : 'flex-end',
    paddingTop: insets.top + 24,
  };
  const panelStyle: ViewStyle = {
    flexGrow: isFullHeight ? 1 : 0,
    flexShrink: 1,
    // The backdrop follows the panel, so that focus starts in the panel.
    zIndex: 1,
    width: isTablet ? TABLET_WIDTH : '100%',
    maxHeight: isTablet ? '85%' : '100%',
    paddingBottom: isTablet ? 4 : Math.max(insets.bottom, 4),
    borderRadius: isTablet ? CORNER_RADIUS : 0,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  };
  return (
    <ModalWindow transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={frameStyle}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[panelStyle, { animationName: ENTER_KEYFRAMES, animationDuration }]}
        >
          <TitleRow>
            <Title variant="headerTitle" role="heading" aria-level={2}>
              {title}
            </Title>
            <IconButton icon="close" label="Close" color="textMuted" onPress={() => onClose()} />
          </TitleRow>
          {header ? <Section>{header}</Section> : null}
          <ScrollView keyboardShouldPersistTaps="handled">
            {children ? <Section>{children}</Section> : null}
          </ScrollView>
          {footer ? <Section>{footer}</Section> : null}
        </Animated.View>
        <Backdrop aria-hidden tabIndex={-1} onPress={() => onClose()} />
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}
