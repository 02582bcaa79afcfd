import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ShortlistScreen() {
  return <Screen header={<Header title="Shortlist" />}>{null}</Screen>;
}
