import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function AlertsScreen() {
  return <Screen header={<Header leading="menu" title="Alerts" />}>{null}</Screen>;
}
