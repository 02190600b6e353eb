import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function AnalystConsoleScreen() {
  return <Screen header={<Header leading="menu" title="AnalystConsole" />}>{null}</Screen>;
}
