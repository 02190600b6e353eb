import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function DestinationsScreen() {
  return <Screen header={<Header leading="menu" title="Destinations" />}>{null}</Screen>;
}
