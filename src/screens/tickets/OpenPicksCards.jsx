import {useBookings} from '../../hooks/useBookings';
import {getListItems} from '../../utils/pagination';
import PicksCard from './PicksCard';

/** A card for each event whose picks are open to the user. */
export default function OpenPicksCards({cardStyle}) {
  const {data} = useBookings();
  return getListItems(data)
    .filter(({status}) => status === 'checked_in')
    .map(booking => (
      <PicksCard key={booking.id} booking={booking} style={cardStyle} />
    ));
}
