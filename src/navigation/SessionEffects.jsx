import {useChatEvents} from '../hooks/useChatEvents';
import {useCheckInSync} from '../hooks/useCheckInSync';
import {useCheckoutResume} from '../hooks/useCheckoutResume';
import {useNotificationEffects} from '../hooks/useNotificationEffects';
import {useRealtimeConnection} from '../hooks/useRealtime';
import {useRotationSync} from '../hooks/useRotation';
import {useScheduleSync} from '../hooks/useSchedule';
import {useStaffDataCleanup} from '../hooks/useStaffDataCleanup';
import {useTicketSync} from '../hooks/useTicketSync';

/** Runs the effects that last as long as the signed-in screens do. */
export default function SessionEffects() {
  useRealtimeConnection();
  useChatEvents();
  useTicketSync();
  useCheckoutResume();
  useCheckInSync();
  useNotificationEffects();
  useRotationSync();
  useScheduleSync();
  useStaffDataCleanup();
  return null;
}
