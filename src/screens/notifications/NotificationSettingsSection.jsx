import {StyleSheet, View} from 'react-native';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  Skeleton,
  SkeletonGroup,
  ToggleRow,
} from '../../components';
import {
  useNotificationPrefsQuery,
  useUpdateNotificationPrefs,
} from '../../hooks/useNotificationPrefs';
import {sizes, spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {NOTIFICATION_TOGGLES} from '../../utils/notificationToggles';
import {showErrorToast} from '../../utils/toast';
import PermissionCard from './PermissionCard';

/** Shows the new value while it is being saved, and the saved one again if that fails. */
function PrefToggle({toggle, savedValue}) {
  const update = useUpdateNotificationPrefs();

  function saveValue(value) {
    update.mutate(
      {[toggle.name]: value},
      {onError: error => showErrorToast(getErrorMessage(error))},
    );
  }

  return (
    <ToggleRow
      icon={toggle.icon}
      title={toggle.label}
      value={update.isPending ? update.variables[toggle.name] : savedValue}
      onValueChange={saveValue}
    />
  );
}

function PrefTogglesSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <RowGroup>
        {NOTIFICATION_TOGGLES.map(({name}) => (
          <View key={name} style={styles.skeletonRow}>
            <Skeleton width="55%" />
            <Skeleton width={48} height={28} />
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

function PrefToggles() {
  const {data: prefs, error, refetch} = useNotificationPrefsQuery();

  if (prefs) {
    return (
      <RowGroup>
        {NOTIFICATION_TOGGLES.map(toggle => (
          <PrefToggle
            key={toggle.name}
            toggle={toggle}
            savedValue={prefs[toggle.name]}
          />
        ))}
      </RowGroup>
    );
  }
  if (error) {
    return (
      <RowGroup>
        <ListRow
          icon="cloud-offline-outline"
          title="We couldn't load your settings"
          subtitle={getErrorMessage(error)}
        />
        <Button
          variant="text"
          size="small"
          label="Try again"
          onPress={refetch}
        />
      </RowGroup>
    );
  }
  return <PrefTogglesSkeleton />;
}

export default function NotificationSettingsSection() {
  return (
    <Section title="Notifications">
      <PermissionCard />
      <PrefToggles />
    </Section>
  );
}

const styles = StyleSheet.create({
  skeleton: {padding: 0, overflow: 'visible'},
  skeletonRow: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
});
