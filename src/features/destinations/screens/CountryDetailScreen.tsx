import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function CountryDetailScreen() {
  return <Screen header={<Header leading="menu" title="CountryDetail" />}>{null}</Screen>;
}
