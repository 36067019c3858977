import {useCheckInSync} from '../hooks/useCheckInSync';
import {useRealtimeConnection} from '../hooks/useRealtime';

/** Runs the effects that last as long as the signed-in screens do. */
export default function SessionEffects() {
  useRealtimeConnection();
  useCheckInSync();
  return null;
}
