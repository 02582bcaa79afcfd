import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function WalksScreen() {
  return <Screen header={<Header title="Walks" />}>{null}</Screen>;
}
