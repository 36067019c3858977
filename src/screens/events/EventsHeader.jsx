import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {
  Avatar,
  Logo,
  PatternHeader,
  PressableScale,
  SearchPill,
} from '../../components';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {
  selectEventFilters,
  updateEventFilters,
} from '../../store/eventFiltersSlice';
import {sizes} from '../../theme';
import NotificationBell from '../notifications/NotificationBell';

const MAX_CITY_LENGTH = 100;

export default function EventsHeader() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const {city} = useSelector(selectEventFilters);

  return (
    <PatternHeader
      left={
        <PressableScale
          label="Your profile"
          onPress={() => navigation.navigate('Account')}>
          <Avatar
            uri={user.thumbnailUrl}
            name={user.firstName}
            size={sizes.touchTarget}
          />
        </PressableScale>
      }
      center={<Logo />}
      right={<NotificationBell />}>
      <SearchPill
        label="Search by city"
        placeholder="Search by city"
        value={city}
        onChangeText={text => dispatch(updateEventFilters({city: text}))}
        maxLength={MAX_CITY_LENGTH}
        autoCapitalize="words"
        textContentType="addressCity"
      />
    </PatternHeader>
  );
}
