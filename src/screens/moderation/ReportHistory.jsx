import {RowGroup, Section} from '../../components';
import {ReportHistoryRow} from './ReportRows';
import SectionMessage from './SectionMessage';

export default function ReportHistory({title, reports, emptyMessage}) {
  return (
    <Section title={title}>
      {reports.length === 0 ? (
        <SectionMessage icon="flag-outline" message={emptyMessage} />
      ) : (
        <RowGroup>
          {reports.map(report => (
            <ReportHistoryRow key={report.id} report={report} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
