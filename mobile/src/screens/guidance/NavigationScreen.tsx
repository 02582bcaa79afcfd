import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function NavigationScreen() {
  return <Screen header={<Header title="Navigation" />}>{null}</Screen>;
}
