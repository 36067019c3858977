import {useState} from 'react';
import {Linking, StyleSheet, View} from 'react-native';
import {WebView} from 'react-native-webview';

import {EmptyState, Spinner} from '../../components';
import {colors} from '../../theme';

const RETURN_URL_PATTERN =
  /^[^?#]+\/payments\/return\?(?:[^#]*&)?outcome=(success|cancel)\b/;
const RESULT_BY_OUTCOME = {success: 'submitted', cancel: 'cancelled'};

// Bank authentication pages also use frames with the last three schemes.
const PAGE_URL_PATTERN = /^(https?|about|blob|data):/i;

// WebView opens a URL outside this list only if Linking.canOpenURL allows it, which
// requires the app to declare that bank's scheme. handleLoadRequest decides instead.
const ALL_ORIGINS = ['*'];

function renderLoadingOverlay() {
  return (
    <View style={styles.loadingOverlay}>
      <Spinner />
    </View>
  );
}

/** The processor's page. Calls `onFinish('submitted' | 'cancelled')` at the return URL. */
export default function CheckoutPage({checkoutUrl, onFinish}) {
  const [hasFailed, setHasFailed] = useState(false);

  function finishAtReturnUrl({url}) {
    const outcome = url.match(RETURN_URL_PATTERN)?.[1];
    if (outcome) {
      onFinish(RESULT_BY_OUTCOME[outcome]);
    }
  }

  /** Returns whether WebView should load `url`. */
  function handleLoadRequest({url}) {
    if (!PAGE_URL_PATTERN.test(url)) {
      // It rejects without the bank's app, and the bank's page then offers another method.
      Linking.openURL(url).catch(() => {});
      return false;
    }
    finishAtReturnUrl({url});
    return !RETURN_URL_PATTERN.test(url);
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
      originWhitelist={ALL_ORIGINS}
      // Keeps the processor's cookies from the next user of this phone.
      incognito
      startInLoadingState
      renderLoading={renderLoadingOverlay}
      onShouldStartLoadWithRequest={handleLoadRequest}
      // Android skips the callback above for a POST request.
      onNavigationStateChange={finishAtReturnUrl}
      onError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
    />
  );
}

const styles = StyleSheet.create({
  loadingOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
});
