import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { ChoiceRow } from '../panel/ChoiceRow';
import { DevPanel } from '../panel/DevPanel';
import type { PanelTarget } from '../panel/panelContext';
import { createPanelTarget } from './createPanelTarget';

const APP_PAGE_PATH = '/preview?view=app';

const SCREEN_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
};

const FRAME_STYLE = { flex: 1, minHeight: 0, border: 0, borderRadius: 20 };

/** The app runs in a frame, so that its window size and its sheets are those of a phone. */
export function FramedPreview({ apiUrl }: { apiUrl: string }): ReactElement {
  const [sizeName, setSizeName] = useState<keyof typeof SCREEN_SIZES>('phone');
  const [target, setTarget] = useState<PanelTarget>();
  return (
    <View style={styles.page}>
      <View style={[styles.bezel, SCREEN_SIZES[sizeName]]}>
        <iframe
          title="Faxroom"
          src={APP_PAGE_PATH}
          style={FRAME_STYLE}
          onLoad={event => setTarget(createPanelTarget(apiUrl, event.currentTarget.contentWindow!))}
        />
      </View>
      <View style={styles.panel}>
        {target && (
          <DevPanel target={target}>
            <SectionTitle title="Preview" />
            <RowGroup>
              <ChoiceRow
                label="Screen"
                options={{ small: 'Small phone', phone: 'Phone' }}
                value={sizeName}
                onChange={setSizeName}
              />
              <GroupRow
                icon="tablet-landscape-outline"
                label="Fill the window"
                caption="Shows the tablet layout, without this panel."
                onPress={() => location.assign(APP_PAGE_PATH)}
              />
            </RowGroup>
          </DevPanel>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 24,
    backgroundColor: '#48484C',
  },
  bezel: {
    boxSizing: 'content-box',
    maxHeight: '100%',
    padding: 12,
    borderRadius: 32,
    backgroundColor: '#141414',
  },
  panel: { width: 400, height: '100%', maxHeight: 868, overflow: 'hidden', borderRadius: 12 },
});
