import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function ContentEditorScreen() {
  return <Screen header={<Header leading="menu" title="ContentEditor" />}>{null}</Screen>;
}
