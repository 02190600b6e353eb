import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function IncidentDetailScreen() {
  return <Screen header={<Header leading="menu" title="IncidentDetail" />}>{null}</Screen>;
}
