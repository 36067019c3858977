import {useSelector} from 'react-redux';
import {NoticeCard} from '../../components';
import {selectUnsentScanCount} from '../../store/scanQueueSlice';
import {formatCount} from '../../utils/text';

export default function UnsentScansWarning({eventId, style}) {
  const scanCount = useSelector(state => selectUnsentScanCount(state, eventId));
  if (scanCount === 0) {
    return null;
  }
  return (
    <NoticeCard
      icon="cloud-upload"
      title={`${formatCount(scanCount, 'check-in')} not sent`}
      message="Let this phone finish sending, or guests will miss out."
      style={style}
    />
  );
}
