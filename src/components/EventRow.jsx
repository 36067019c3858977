import {radii} from '../theme';
import EventCover from './EventCover';
import ListRow from './ListRow';

export default function EventRow({event, thumbnailSize = 64, ...rowProps}) {
  return (
    <ListRow
      title={event.title}
      numberOfLines={2}
      leading={
        <EventCover
          event={event}
          isThumbnail
          height={thumbnailSize}
          style={{width: thumbnailSize, borderRadius: radii.field}}
        />
      }
      {...rowProps}
    />
  );
}
