import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function IncidentEditorScreen() {
  return <Screen header={<Header leading="menu" title="IncidentEditor" />}>{null}</Screen>;
}
