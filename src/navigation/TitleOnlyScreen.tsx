import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabScreen } from '../components/screen/TabScreen';

export function TitleOnlyScreen(): ReactElement {
  return <TabScreen title={useRoute().name.replace('Tab', '')}>{null}</TabScreen>;
}
