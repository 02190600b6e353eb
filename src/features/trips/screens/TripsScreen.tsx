import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function TripsScreen() {
  return <Screen header={<Header leading="menu" title="Trips" />}>{null}</Screen>;
}
