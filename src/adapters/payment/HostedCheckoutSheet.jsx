import {KeyboardAvoidingView, Modal, Platform, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import {AppText, Icon, IconButton} from '../../components';
import {colors, spacing} from '../../theme';
import CheckoutPage from './CheckoutPage';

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
        {/* On iOS the web view moves its own content for the keyboard. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.sheet}>
          {/* Navy, because Android draws the light status bar over it. */}
          <SafeAreaView edges={['top']} style={styles.header}>
            <Icon name="lock-closed" color="accent" />
            <AppText
              variant="heading"
              color="onPrimary"
              role="heading"
              style={styles.fill}>
              Secure payment
            </AppText>
            <IconButton
              icon="close"
              label="Close payment"
              onPress={handleClose}
            />
          </SafeAreaView>
          <SafeAreaView edges={['bottom']} style={styles.fill}>
            <CheckoutPage
              checkoutUrl={intent.checkoutUrl}
              onFinish={onFinish}
            />
          </SafeAreaView>
        </KeyboardAvoidingView>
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
    backgroundColor: colors.primary,
  },
});
