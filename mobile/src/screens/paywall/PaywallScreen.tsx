import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PaywallScreen() {
  return <Screen header={<Header title="Paywall" />}>{null}</Screen>;
}
