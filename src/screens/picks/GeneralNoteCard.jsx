import {useNavigation} from '@react-navigation/native';
import {Card, IconDisc, ListRow} from '../../components';

export default function GeneralNoteCard({eventId, text}) {
  const navigation = useNavigation();
  return (
    <Card isPadded={false}>
      <ListRow
        title="Your private notes"
        subtitle={text}
        numberOfLines={3}
        leading={<IconDisc icon="create" tone="accent" />}
        onPress={() => navigation.navigate('Schedule', {eventId})}
      />
    </Card>
  );
}
