import {EmptyState, PagedList, PatternHeader, Screen} from '../../components';
import {useFailedRefunds} from '../../hooks/useHosting';
import FailedRefundCard from './FailedRefundCard';

export default function FailedRefundsScreen() {
  const refundsQuery = useFailedRefunds();
  return (
    <Screen header={<PatternHeader title="Failed refunds" />}>
      <PagedList
        query={refundsQuery}
        renderItem={({item}) => <FailedRefundCard refund={item} />}
        emptyState={
          <EmptyState
            icon="card-outline"
            badgeIcon="checkmark"
            badgeTone="success"
            title="No failed refunds"
            message="If a bank turns one down, it will appear here."
          />
        }
      />
    </Screen>
  );
}
