import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function ProfileEditorScreen() {
  return <Screen header={<Header leading="menu" title="ProfileEditor" />}>{null}</Screen>;
}
