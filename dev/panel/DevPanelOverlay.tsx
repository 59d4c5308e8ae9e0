import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { DARK_COLORS } from '../../src/theme/colors';
import { DevPanel } from './DevPanel';
import type { PanelTarget } from './panelContext';

interface DevPanelOverlayProps {
  target: PanelTarget;
  /** The app. */
  children: ReactNode;
}

/** Puts the panel behind a small tab in the app's right gutter. */
export function DevPanelOverlay({ target, children }: DevPanelOverlayProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closingTarget = useMemo<PanelTarget>(
    () => ({
      ...target,
      openLink(url) {
        setIsOpen(false);
        target.openLink(url);
      },
    }),
    [target],
  );

  return (
    <View style={styles.container}>
      {children}
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        hitSlop={{ left: 8 }}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Ionicons aria-hidden name="construct" size={10} color={DARK_COLORS.textSecondary} />
      </Pressable>
      <Modal
        visible={isOpen}
        aria-label="Dev panel"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => setIsOpen(false)}
      >
        <DevPanel target={closingTarget} onClose={() => setIsOpen(false)} />
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 14,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: DARK_COLORS.surfaceRaised,
    opacity: 0.8,
  },
});
