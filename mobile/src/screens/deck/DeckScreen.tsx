import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DeckScreen() {
  return <Screen header={<Header title="Deck" />}>{null}</Screen>;
}
