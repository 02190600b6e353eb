import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function SettingsScreen() {
  return <Screen header={<Header leading="menu" title="Settings" />}>{null}</Screen>;
}
