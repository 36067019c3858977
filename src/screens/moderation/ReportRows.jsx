import {useNavigation} from '@react-navigation/native';
import {Avatar, Chip, ChipRow, IconDisc, ListRow} from '../../components';
import {formatDateTime} from '../../utils/dateTime';
import {
  getMemberName,
  REPORT_REASONS,
  REPORT_RESOLUTIONS,
} from './reportLabels';

const OPEN_STATUS = {label: 'Open', icon: 'flag', tone: 'match'};

function ReportLink({report, ...rowProps}) {
  const navigation = useNavigation();
  return (
    <ListRow
      subtitle={[
        `Reported by ${getMemberName(report.reporter)}`,
        formatDateTime(report.createdAt),
      ]}
      onPress={() => navigation.push('ReportDetail', {reportId: report.id})}
      {...rowProps}
    />
  );
}

/** A row of the queue, which leads with the reported member. */
export function ReportQueueRow({report}) {
  const {reported, resolution} = report;
  const reason = REPORT_REASONS[report.reason];
  return (
    <ReportLink
      report={report}
      title={getMemberName(reported)}
      label={`${getMemberName(reported)}, ${reason.title}`}
      leading={
        <Avatar uri={reported.thumbnailUrl} name={reported.firstName} />
      }>
      <ChipRow>
        <Chip
          label={reason.title}
          icon={reason.icon}
          tone={resolution ? 'neutral' : 'match'}
        />
        {resolution && <Chip {...REPORT_RESOLUTIONS[resolution]} />}
      </ChipRow>
    </ReportLink>
  );
}

/** A row among the reports on one member, which leads with the reason. */
export function ReportHistoryRow({report}) {
  const reason = REPORT_REASONS[report.reason];
  const status = REPORT_RESOLUTIONS[report.resolution] ?? OPEN_STATUS;
  return (
    <ReportLink
      report={report}
      title={reason.title}
      label={`${reason.title}, ${status.label}`}
      leading={<IconDisc icon={reason.icon} />}>
      <Chip {...status} />
    </ReportLink>
  );
}
