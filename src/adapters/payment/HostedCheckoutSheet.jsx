import {useState} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {WebView} from 'react-native-webview';

import {AppText, EmptyState, Icon, IconButton, Spinner} from '../../components';
import {colors, spacing} from '../../theme';

const RETURN_URL_PATTERN =
  /^[^?#]+\/payments\/return\?(?:[^#]*&)?outcome=(success|cancel)\b/;
const RESULT_BY_OUTCOME = {success: 'submitted', cancel: 'cancelled'};

// Bank authentication pages use about:srcdoc frames. WebView hands a URL that
// is not in this list, such as a banking app's link, to the operating system.
const IN_SHEET_ORIGINS = ['https://*', 'http://*', 'about:*'];

function renderLoadingOverlay() {
  return (
    <View style={styles.loadingOverlay}>
      <Spinner />
    </View>
  );
}

function CheckoutPage({checkoutUrl, onFinish}) {
  const [hasFailed, setHasFailed] = useState(false);

  /** Returns whether WebView should load url. */
  function handleNavigation({url}) {
    const outcome = url.match(RETURN_URL_PATTERN)?.[1];
    if (outcome) {
      onFinish(RESULT_BY_OUTCOME[outcome]);
    }
    return !outcome;
  }

  function handleFailure() {
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="The payment page didn't load"
        message="Check your connection and try again. You won't be charged twice."
        actionLabel="Try again"
        onAction={() => setHasFailed(false)}
      />
    );
  }
  return (
    <WebView
      source={{uri: checkoutUrl}}
      originWhitelist={IN_SHEET_ORIGINS}
      // Keeps the processor's cookies from the next user of this phone.
      incognito
      startInLoadingState
      renderLoading={renderLoadingOverlay}
      onShouldStartLoadWithRequest={handleNavigation}
      // Android skips the callback above for a POST request.
      onNavigationStateChange={handleNavigation}
      onError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
    />
  );
}

/** Shows the processor's hosted page, so that no card data reaches the app. */
export default function HostedCheckoutSheet({intent, isVisible, onFinish}) {
  function handleClose() {
    onFinish('cancelled');
  }

  // iOS requests a close when the page is pulled down, which must not release the seat.
  function handleSystemClose() {
    if (Platform.OS === 'android') {
      handleClose();
    }
  }

  return (
    <Modal
      visible={isVisible}
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={handleSystemClose}>
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider>
        <SafeAreaView style={styles.sheet}>
          <View style={styles.header}>
            <Icon name="lock-closed" color="success" />
            <AppText variant="heading" role="heading" style={styles.fill}>
              Secure payment
            </AppText>
            <IconButton
              icon="close"
              label="Close payment"
              variant="neutral"
              onPress={handleClose}
            />
          </View>
          {/* On iOS the web view moves its own content for the keyboard. */}
          <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={styles.fill}>
            <CheckoutPage
              checkoutUrl={intent.checkoutUrl}
              onFinish={onFinish}
            />
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {flex: 1, backgroundColor: colors.surface},
  fill: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  loadingOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
