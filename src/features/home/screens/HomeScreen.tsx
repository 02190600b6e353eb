import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function HomeScreen() {
  return <Screen header={<Header leading="menu" title="Home" />}>{null}</Screen>;
}
