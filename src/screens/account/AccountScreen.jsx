import {StyleSheet} from 'react-native';
import {
  AppText,
  Button,
  ListRow,
  NoticeCard,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '../../components';
import {useCurrentUserQuery} from '../../hooks/useCurrentUser';
import {useOperator} from '../../hooks/useLegal';
import {spacing} from '../../theme';
import NotificationSettingsSection from '../notifications/NotificationSettingsSection';
import AccountHeader from './AccountHeader';
import DownloadDataRow from './DownloadDataRow';
import SignOutRow from './SignOutRow';
import SupportRow from './SupportRow';

function EarlyAccessCard({hasEarlyAccess}) {
  return hasEarlyAccess ? (
    <NoticeCard
      icon="flash"
      title="You have early access"
      message="Buy tickets before they open to all"
    />
  ) : (
    <RowGroup>
      <ListRow
        title="No early access yet"
        subtitle="It's by invitation only"
        icon="flash-outline"
      />
    </RowGroup>
  );
}

export default function AccountScreen({navigation}) {
  const {data: user, refetch} = useCurrentUserQuery();
  const {data: operator} = useOperator();
  const openProfileForm = () => navigation.navigate('EditProfile');

  return (
    <Screen header={<AccountHeader user={user} onEdit={openProfileForm} />}>
      <OfflineBanner />
      <ScrollContent onRefresh={refetch}>
        {user.isProfileComplete ? (
          <EarlyAccessCard hasEarlyAccess={user.earlyAccess} />
        ) : (
          <NoticeCard
            icon="person"
            title="Fancy joining in?"
            message="You only need a profile to book a seat yourself">
            <Button
              label="Set up your profile"
              size="small"
              onPress={openProfileForm}
            />
          </NoticeCard>
        )}
        <NotificationSettingsSection />
        <Section title="Safety and privacy">
          <RowGroup>
            <ListRow
              title="Staying safe"
              icon="shield-checkmark-outline"
              onPress={() => navigation.navigate('SafetyAdvice')}
            />
            <ListRow
              title="Terms and privacy"
              icon="document-text-outline"
              onPress={() =>
                navigation.navigate('Legal', {documentId: 'terms'})
              }
            />
            <DownloadDataRow />
            <SupportRow />
          </RowGroup>
        </Section>
        <RowGroup>
          <SignOutRow email={user.email} />
          <ListRow
            title="Delete account"
            icon="trash-outline"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        {operator && (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.operator}>
            Wellmet is run by {operator.name}
          </AppText>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  operator: {marginTop: spacing.xs},
});
