import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  EmptyState,
  ListSkeleton,
  PagedList,
  Section,
} from '../../components';
import {useRefreshReports, useReportList} from '../../hooks/useReports';
import {spacing} from '../../theme';
import ChipButton from '../host/ChipButton';
import {ReportQueueRow} from './ReportRows';

const VIEWS = {
  open: {
    title: 'To review',
    otherStatus: 'resolved',
    switchLabel: 'Show resolved',
    emptyState: {
      icon: 'shield-checkmark-outline',
      badgeIcon: 'checkmark',
      badgeTone: 'success',
      title: 'No open reports',
      message: "We'll tell you when one arrives.",
    },
  },
  resolved: {
    title: 'Resolved',
    otherStatus: 'open',
    switchLabel: 'Show open',
    emptyState: {
      icon: 'file-tray-outline',
      badgeIcon: 'flag',
      title: 'Nothing resolved yet',
      message:
        'Reports are kept here for 12 months from the day they are sent.',
    },
  },
};

function renderReport({item}) {
  return (
    <Card isPadded={false}>
      <ReportQueueRow report={item} />
    </Card>
  );
}

export default function ReportList() {
  const [status, setStatus] = useState('open');
  const query = useReportList(status);
  const refreshReports = useRefreshReports();
  const view = VIEWS[status];

  return (
    <View style={styles.container}>
      <Section
        title={view.title}
        style={styles.heading}
        action={
          <ChipButton
            label={view.switchLabel}
            icon="swap-horizontal"
            onPress={() => setStatus(view.otherStatus)}
          />
        }
      />
      <PagedList
        key={status}
        query={query}
        renderItem={renderReport}
        skeleton={<ListSkeleton hasAvatar style={styles.list} />}
        emptyState={<EmptyState {...view.emptyState} />}
        onRefresh={refreshReports}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  heading: {paddingHorizontal: spacing.lg},
  list: {paddingTop: spacing.xs},
});
