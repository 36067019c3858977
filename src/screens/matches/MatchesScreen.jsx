import {PatternHeader, Screen} from '../../components';

export default function MatchesScreen() {
  return <Screen header={<PatternHeader title="Matches" isLarge />} />;
}
