import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

// SCAFFOLD
export function SourcesAndPrivacyScreen() {
  return <Screen header={<Header leading="menu" title="SourcesAndPrivacy" />}>{null}</Screen>;
}
