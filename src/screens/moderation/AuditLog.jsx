import {IconDisc, ListRow, RowGroup, Section} from '../../components';
import {useAuditEntries} from '../../hooks/useMembers';
import {formatFullDate, formatTime} from '../../utils/dateTime';
import {formatAmount} from '../../utils/price';
import NextPageButton from './NextPageButton';
import {getMemberName} from './reportLabels';
import SectionQueryState from './SectionQueryState';

const ACTIONS = {
  early_access_granted: {
    title: 'Early access given',
    icon: 'flash',
    tone: 'accent',
  },
  early_access_revoked: {
    title: 'Early access removed',
    icon: 'flash-off-outline',
  },
  staff_role_granted: {title: 'Made staff', icon: 'clipboard'},
  staff_role_revoked: {title: 'Removed from staff', icon: 'clipboard-outline'},
  account_suspended: {title: 'Account suspended', icon: 'ban', tone: 'error'},
  account_reinstated: {
    title: 'Account reinstated',
    icon: 'refresh',
    tone: 'success',
  },
  report_dismissed: {title: 'Report dismissed', icon: 'flag-outline'},
  photo_removed: {title: 'Photo removed', icon: 'image-outline'},
  booking_refunded: {title: 'Ticket refunded', icon: 'card-outline'},
  refund_retried: {title: 'Refund retried', icon: 'card-outline'},
};
// An installed app can be older than the server, and so not know every action.
const UNKNOWN_ACTION = {title: 'Account updated', icon: 'create-outline'};

function AuditRow({entry}) {
  const {title, icon, tone} = ACTIONS[entry.action] ?? UNKNOWN_ACTION;
  const amount = entry.amountPence ? formatAmount(entry.amountPence) : null;
  return (
    <ListRow
      title={title}
      subtitle={[
        [amount, entry.eventTitle].filter(Boolean).join(' · '),
        `By ${getMemberName(entry.actor)}`,
        `${formatFullDate(entry.createdAt)}, ${formatTime(entry.createdAt)}`,
      ]}
      leading={<IconDisc icon={icon} tone={tone} />}
    />
  );
}

export default function AuditLog({userId}) {
  const query = useAuditEntries(userId);
  return (
    <Section title="Audit log">
      <SectionQueryState
        query={query}
        emptyIcon="time-outline"
        emptyMessage="Staff haven't changed anything on this account.">
        {entries => (
          <>
            <RowGroup>
              {entries.map(entry => (
                <AuditRow key={entry.id} entry={entry} />
              ))}
            </RowGroup>
            <NextPageButton query={query} label="Show older entries" />
          </>
        )}
      </SectionQueryState>
    </Section>
  );
}
