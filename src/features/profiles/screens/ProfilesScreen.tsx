import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function ProfilesScreen() {
  return <Screen header={<Header leading="menu" title="Profiles" />}>{null}</Screen>;
}
