import {useNavigation} from '@react-navigation/native';
import {NoticeCard} from '../../components';
import {useFailedRefunds} from '../../hooks/useHosting';
import {getListItems} from '../../utils/pagination';
import {formatCount} from '../../utils/text';

export default function FailedRefundsNotice() {
  const navigation = useNavigation();
  const {data, hasNextPage} = useFailedRefunds();
  const refundCount = getListItems(data).length;
  if (refundCount === 0) {
    return null;
  }
  const title = `${hasNextPage ? 'Over ' : ''}${formatCount(
    refundCount,
    'refund',
  )} failed`;
  return (
    <NoticeCard
      icon="alert"
      tone="error"
      title={title}
      message="Tap to see why and try again."
      label={title}
      onPress={() => navigation.navigate('FailedRefunds')}
    />
  );
}
