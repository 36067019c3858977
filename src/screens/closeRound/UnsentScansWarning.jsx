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
      title={`${formatCount(scanCount, 'check-in')} not sent yet`}
      message="Stay online until this phone has sent them all, or those guests will miss matching."
      style={style}
    />
  );
}
