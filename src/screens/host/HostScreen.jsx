import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, PatternHeader, Screen, SegmentedPills} from '../../components';
import {useOpenReportCount} from '../../hooks/useReports';
import {spacing} from '../../theme';
import MemberList from '../moderation/MemberList';
import ReportList from '../moderation/ReportList';
import CurrentEventList from './CurrentEventList';

const SECTION_COMPONENTS = {
  events: CurrentEventList,
  reports: ReportList,
  members: MemberList,
};

export default function HostScreen({navigation}) {
  const [section, setSection] = useState('events');
  const openReportCount = useOpenReportCount();
  const SectionContent = SECTION_COMPONENTS[section];

  return (
    <Screen
      header={
        <PatternHeader
          title="Host"
          isLarge
          right={
            <Button
              label="New event"
              icon="add"
              variant="accent"
              size="small"
              onPress={() => navigation.navigate('EventEditor')}
            />
          }
        />
      }>
      <SegmentedPills
        label="Host sections"
        options={[
          {value: 'events', label: 'Events'},
          {value: 'reports', label: 'Reports', badgeCount: openReportCount},
          {value: 'members', label: 'Members'},
        ]}
        value={section}
        onChange={setSection}
        style={styles.pills}
      />
      <SectionContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pills: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
