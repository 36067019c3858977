import {StyleSheet} from 'react-native';
import {
  AppText,
  EventRow,
  IconDisc,
  ListRow,
  ListSkeleton,
  NoticeCard,
  PatternHeader,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import {useRefreshReports, useReport} from '../../hooks/useReports';
import {spacing} from '../../theme';
import {formatDate, formatDateTime} from '../../utils/dateTime';
import EvidenceThread from './EvidenceThread';
import MemberRow from './MemberRow';
import ProfileSection from './ProfileSection';
import ReportActions from './ReportActions';
import ReportHistory from './ReportHistory';
import {
  getMemberName,
  REPORT_REASONS,
  REPORT_RESOLUTIONS,
} from './reportLabels';

function ResolutionCard({report}) {
  const {label, icon, tone} = REPORT_RESOLUTIONS[report.resolution];
  return (
    <NoticeCard
      icon={icon}
      tone={tone}
      title={label}
      message={`By ${getMemberName(report.resolvedBy)} · ${formatDateTime(
        report.resolvedAt,
      )}`}
    />
  );
}

function ReasonCard({report}) {
  const {event} = report;
  const reason = REPORT_REASONS[report.reason];
  return (
    <RowGroup>
      <ListRow
        title={reason.title}
        subtitle={[
          report.hasThread ? 'From their chat' : 'From the picks grid',
          formatDateTime(report.createdAt),
        ]}
        leading={<IconDisc icon={reason.icon} tone="match" size={52} />}
      />
      {report.note ? (
        <AppText selectable style={styles.note}>
          “{report.note}”
        </AppText>
      ) : null}
      <EventRow
        event={event}
        subtitle={`They met on ${formatDate(event.startsAt, event.timeZone)}`}
        thumbnailSize={52}
      />
    </RowGroup>
  );
}

function ReportContent({report}) {
  const refreshReports = useRefreshReports();
  return (
    <>
      <ScrollContent onRefresh={refreshReports}>
        {report.resolution && <ResolutionCard report={report} />}
        <ReasonCard report={report} />
        <Section title="About">
          <RowGroup>
            <MemberRow member={report.reported} />
          </RowGroup>
        </Section>
        <Section title="Reported by">
          <RowGroup>
            <MemberRow member={report.reporter} />
          </RowGroup>
        </Section>
        {report.hasThread && <EvidenceThread report={report} />}
        <ProfileSection member={report.reported} />
        <ReportHistory
          title="Other reports"
          reports={report.otherReports}
          emptyMessage="This is the only one about them."
        />
      </ScrollContent>
      <ReportActions report={report} />
    </>
  );
}

export default function ReportDetailScreen({route}) {
  const query = useReport(route.params.reportId);
  return (
    <Screen header={<PatternHeader title="Report" />}>
      <QueryState query={query} skeleton={<ListSkeleton hasAvatar />}>
        {report => <ReportContent report={report} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: {padding: spacing.lg},
});
