import {PatternHeader, Screen} from '../../components';

export default function HostScreen() {
  return <Screen header={<PatternHeader title="Host" isLarge />} />;
}
