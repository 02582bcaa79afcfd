import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function DayPlanScreen() {
  return <Screen header={<Header title="DayPlan" />}>{null}</Screen>;
}
