import {PatternHeader, Screen} from '../../components';

export default function MyTicketsScreen() {
  return <Screen header={<PatternHeader title="My tickets" isLarge />} />;
}
