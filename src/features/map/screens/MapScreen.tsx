import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function MapScreen() {
  return <Screen header={<Header leading="menu" title="Map" />}>{null}</Screen>;
}
