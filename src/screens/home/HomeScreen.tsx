import type { ReactElement } from 'react';
import { TabPage } from '../../components/pages/TabPage';

export function HomeScreen(): ReactElement {
  return <TabPage>{null}</TabPage>;
}
