import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Avatar,
  ListRow,
  ListSkeleton,
  NoticeCard,
  PatternHeader,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  StatFigure,
} from '../../components';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMember, useRefreshMembers} from '../../hooks/useMembers';
import {spacing} from '../../theme';
import {formatFullDate} from '../../utils/dateTime';
import AuditLog from './AuditLog';
import MemberAccess from './MemberAccess';
import MemberSuspension from './MemberSuspension';
import ProfileSection from './ProfileSection';
import ReportHistory from './ReportHistory';

function MemberCard({member}) {
  return (
    <RowGroup>
      <View style={styles.identity}>
        <Avatar uri={member.thumbnailUrl} name={member.firstName} size={64} />
        <View style={styles.identityText}>
          <AppText role="heading" variant="title">
            {member.firstName
              ? `${member.firstName}, ${member.age}`
              : 'No profile yet'}
          </AppText>
          {member.city && (
            <AppText color="textSecondary">{member.city}</AppText>
          )}
        </View>
      </View>
      <ListRow
        title={member.email}
        subtitle={`Joined ${formatFullDate(member.createdAt)}`}
        icon="mail-outline"
      />
      <View style={styles.figures}>
        <StatFigure value={member.attendedEventCount} label="Attended" />
        <StatFigure value={member.upcomingTicketCount} label="Upcoming" />
        <StatFigure value={member.reports.length} label="Reported" />
      </View>
    </RowGroup>
  );
}

function MemberContent({member}) {
  const currentUser = useCurrentUser();
  const refreshMembers = useRefreshMembers();
  return (
    <ScrollContent onRefresh={refreshMembers}>
      {member.suspendedAt && (
        <NoticeCard
          icon="ban"
          tone="error"
          title="Suspended"
          message={`Since ${formatFullDate(
            member.suspendedAt,
          )}. They can't sign in.`}
        />
      )}
      <MemberCard member={member} />
      <MemberAccess member={member} />
      {member.id !== currentUser.id && <MemberSuspension member={member} />}
      <ProfileSection member={member} />
      <ReportHistory
        title="Reports"
        reports={member.reports}
        emptyMessage="There are no reports to show."
      />
      <AuditLog userId={member.id} />
    </ScrollContent>
  );
}

export default function MemberDetailScreen({route}) {
  const query = useMember(route.params.userId);
  return (
    <Screen header={<PatternHeader title="Member" />}>
      <QueryState query={query} skeleton={<ListSkeleton hasAvatar />}>
        {member => <MemberContent member={member} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  identityText: {flex: 1},
  figures: {flexDirection: 'row', padding: spacing.md},
});
