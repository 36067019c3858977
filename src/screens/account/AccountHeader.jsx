import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, IconButton, PatternHeader} from '../../components';
import {spacing} from '../../theme';

/** Staff who only organise have no profile, so they see their address instead. */
export default function AccountHeader({user, onEdit}) {
  return (
    <PatternHeader
      isLarge
      center={
        <View style={styles.identity}>
          <Avatar
            uri={user.thumbnailUrl}
            name={user.firstName}
            size={76}
            hasRing
          />
          <View style={styles.text}>
            <AppText
              role="heading"
              variant="title"
              color="onPrimary"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}>
              {user.firstName ? `${user.firstName}, ${user.age}` : 'Account'}
            </AppText>
            <AppText
              color="onPrimaryMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}>
              {user.city ?? user.email}
            </AppText>
          </View>
        </View>
      }
      right={
        <IconButton
          icon="create-outline"
          label="Edit profile"
          onPress={onEdit}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1},
});
