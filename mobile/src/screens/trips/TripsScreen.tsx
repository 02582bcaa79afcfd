import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TripsScreen() {
  return <Screen header={<Header title="Trips" />}>{null}</Screen>;
}
