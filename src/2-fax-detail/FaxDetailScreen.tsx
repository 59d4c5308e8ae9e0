import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../utils/routes';
import { FaxDetail } from './FaxDetail';

export function FaxDetailScreen({ route, navigation }: ScreenProps<'FaxDetail'>): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <FaxDetail
      {...route.params}
      width={width}
      // A slow deletion may finish after the user has left.
      onClose={() => navigation.isFocused() && navigation.goBack()}
      onOpenFax={faxId => navigation.push('FaxDetail', { faxId })}
    />
  );
}
