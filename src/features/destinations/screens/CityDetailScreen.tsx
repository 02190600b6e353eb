import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function CityDetailScreen() {
  return <Screen header={<Header leading="menu" title="CityDetail" />}>{null}</Screen>;
}
