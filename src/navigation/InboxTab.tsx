import { BottomTabBarHeightContext, useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { InboxScreen } from '../1-inbox/InboxScreen';
import { FaxDetail } from '../2-fax-detail/FaxDetail';
import { EmptyState } from '../components/EmptyState';
import { Fill } from '../components/Fill';
import { useIsSelecting } from '../store';
import { useIsTablet } from '../theme/useIsTablet';
import type { RootStackParamList } from '../utils/routes';

const LIST_WIDTH = 376;

const Panes = styled(Fill)`
  flex-direction: row;
  background-color: ${({ theme }) => theme.colors.background};
`;

const ListPane = styled.View<{ $isSplit: boolean }>`
  width: ${({ $isSplit }) => ($isSplit ? `${LIST_WIDTH}px` : '100%')};
`;

const FaxPane = styled(Fill)`
  border-left-width: 1px;
  border-left-color: ${({ theme }) => theme.colors.border};
`;

/** The Inbox. A tablet opens a fax beside it, and a phone on top of it. */
export function InboxTab(): ReactElement {
  const navigation = useNavigation();
  const isSplit = useIsTablet();
  const { width } = useWindowDimensions();
  const [openFax, setOpenFax] = useState<RootStackParamList['FaxDetail']>();
  // A selection hides the tab bar, and its footer must then clear the home bar itself.
  const tabBarHeight = useBottomTabBarHeight();
  const isSelecting = useIsSelecting();
  return (
    <BottomTabBarHeightContext value={isSelecting ? 0 : tabBarHeight}>
      <Panes>
        <ListPane $isSplit={isSplit}>
          <InboxScreen
            openFaxId={isSplit ? openFax?.faxId : undefined}
            onOpenFax={isSplit ? setOpenFax : params => navigation.navigate('FaxDetail', params)}
          />
        </ListPane>
        {isSplit && (
          <FaxPane>
            {openFax ? (
              <FaxDetail
                {...openFax}
                width={width - LIST_WIDTH}
                onClose={() => setOpenFax(current => (current === openFax ? undefined : current))}
                onOpenFax={faxId => setOpenFax({ faxId })}
              />
            ) : (
              <EmptyState
                icon="document-text-outline"
                iconColor="textMuted"
                title="No fax open"
                message="Choose a fax to read it here."
              />
            )}
          </FaxPane>
        )}
      </Panes>
    </BottomTabBarHeightContext>
  );
}
