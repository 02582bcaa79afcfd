import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function RecapScreen() {
  return <Screen header={<Header title="Recap" />}>{null}</Screen>;
}
