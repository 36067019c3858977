import {
  ListRow,
  PatternHeader,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components';
import {useSignOut} from '../../hooks/useSession';

export default function AccountScreen({navigation}) {
  const signOut = useSignOut();
  return (
    <Screen header={<PatternHeader title="Account" isLarge />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title="Edit profile"
            icon="create-outline"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            title="Sign out"
            icon="log-out-outline"
            onPress={() => signOut.mutate()}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
