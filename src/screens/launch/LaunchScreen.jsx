import {StatusBar, StyleSheet, View} from 'react-native';
import {AppText, Button, Logo, Wallpaper} from '../../components';
import {colors, spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';

/** Continues the native launch screen. `error` is a failure to load a user who is not saved. */
export default function LaunchScreen({error, onRetry}) {
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Wallpaper />
      <Logo height={36} />
      {error && (
        <>
          <AppText
            role="alert"
            variant="heading"
            color="onPrimary"
            align="center">
            {getErrorMessage(error)}
          </AppText>
          <Button
            label="Try again"
            variant="accent"
            onPress={onRetry}
            style={styles.action}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.primary,
  },
  action: {minWidth: 180},
});
