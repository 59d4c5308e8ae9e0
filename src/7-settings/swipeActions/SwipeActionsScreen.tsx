import { useState, type ReactElement } from 'react';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import styled from 'styled-components/native';
import { useSettings, type SwipeAction } from '../../api';
import { GroupRow } from '../../components/GroupRow';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RowGroup } from '../../components/RowGroup';
import { Gutter } from '../../components/screen/Gutter';
import { useBottomInset } from '../../components/screen/useBottomInset';
import { SectionTitle } from '../../components/SectionTitle';
import { SWIPE_ACTION_STYLES } from '../../components/swipeActions';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast/toastQueue';
import { MAX_SWIPE_ACTION_COUNT } from '../../utils/limits';
import { PendingPage } from '../common/PendingPage';
import { SettingsPage } from '../common/SettingsPage';
import { useSaveSettings } from '../common/useSaveSettings';
import { ActionIcon } from './ActionIcon';
import { ChosenActionRow } from './ChosenActionRow';
import { SwipeRowPreview } from './SwipeRowPreview';

const TITLE = 'Swipe actions';
const ALL_ACTIONS = Object.keys(SWIPE_ACTION_STYLES) as SwipeAction[];

const Section = styled(Gutter)<{ $bottomPadding: number }>`
  padding-bottom: ${({ $bottomPadding }) => $bottomPadding}px;
`;

export function SwipeActionsScreen(): ReactElement {
  const query = useSettings();
  const saveSettings = useSaveSettings();
  const bottomInset = useBottomInset();
  // The list needs a dropped row's order in the same render, which is before the cache has it.
  const [pendingActions, setPendingActions] = useState<SwipeAction[]>();

  if (query.data === undefined) {
    return <PendingPage title={TITLE} query={query} />;
  }
  const actions = pendingActions ?? query.data.swipeActions;

  async function saveActions(swipeActions: SwipeAction[]): Promise<void> {
    setPendingActions(swipeActions);
    await saveSettings({ swipeActions });
    setPendingActions(current => (current === swipeActions ? undefined : current));
  }

  function addAction(action: SwipeAction): void {
    if (actions.length >= MAX_SWIPE_ACTION_COUNT) {
      showErrorToast(`A swipe shows up to ${MAX_SWIPE_ACTION_COUNT} actions. Remove one first.`);
    } else {
      saveActions([...actions, action]);
    }
  }

  return (
    <SettingsPage title={TITLE} isScrollable={false}>
      <ReorderableList
        data={actions}
        keyExtractor={action => action}
        onReorder={({ from, to }) => saveActions(reorderItems(actions, from, to))}
        renderItem={({ item, index }) => (
          <ChosenActionRow
            action={item}
            index={index}
            actionCount={actions.length}
            onMove={toIndex => saveActions(reorderItems(actions, index, toIndex))}
            onRemove={() => saveActions(actions.filter(action => action !== item))}
          />
        )}
        ListHeaderComponent={
          <Section $bottomPadding={8}>
            <OfflineBanner />
            <Text variant="secondary">Swipe a fax to the left in your Inbox to see these.</Text>
            <SwipeRowPreview actions={actions} />
            <SectionTitle
              title="Your actions"
              detail={`${actions.length} of ${MAX_SWIPE_ACTION_COUNT}`}
            />
          </Section>
        }
        ListFooterComponent={
          <Section $bottomPadding={bottomInset + 16}>
            <Note
              text={
                actions.length > 0
                  ? 'Drag a row by its handle, or tap it, to change the order.'
                  : 'Swiping is off. Add an action to turn it on.'
              }
            />
            <SectionTitle title="More actions" />
            <RowGroup>
              {ALL_ACTIONS.filter(action => !actions.includes(action)).map(action => (
                <GroupRow
                  key={action}
                  aria-label={`Add ${SWIPE_ACTION_STYLES[action].label}`}
                  label={SWIPE_ACTION_STYLES[action].label}
                  leading={<ActionIcon action={action} />}
                  trailing={<Icon name="add-circle-outline" size={24} />}
                  onPress={() => addAction(action)}
                />
              ))}
            </RowGroup>
          </Section>
        }
      />
    </SettingsPage>
  );
}
