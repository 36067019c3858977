import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  BottomSheet,
  Button,
  Chip,
  ErrorText,
  Icon,
  Wallpaper,
} from '../../src/components';
import {httpClient} from '../../src/services/httpClient';
import {colors, radii, spacing} from '../../src/theme';

function TestCard() {
  return (
    <View style={styles.card}>
      <Wallpaper />
      <View style={styles.cardHeader}>
        <Icon name="card" size={30} color="accent" />
        <Chip label="No money moves" icon="flask" tone="accent" />
      </View>
      <View>
        <AppText variant="title" color="onPrimary">
          •••• •••• •••• 4242
        </AppText>
        <AppText variant="caption" color="onPrimaryMuted">
          Test card · choose how the bank responds
        </AppText>
      </View>
    </View>
  );
}

/**
 * Stands in for the processor's page, in the browser and in debug builds. The
 * development server sends the chosen outcome to POST /payments/confirm.
 */
export default function TestPaymentSheet({intent, isVisible, onFinish}) {
  const [errorMessage, setErrorMessage] = useState(null);

  async function submitOutcome(outcome) {
    setErrorMessage(null);
    try {
      await httpClient.post(`/dev/payments/${intent.paymentRef}/outcome`, {
        outcome,
      });
    } catch (error) {
      setErrorMessage(`The test payment failed: ${error.message}`);
      return;
    }
    // The processor's page stays open after a decline, until Checkout closes it.
    if (outcome === 'decline') {
      setErrorMessage('The test bank refused this card.');
    } else {
      onFinish('submitted');
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Test payment"
      onClose={() => onFinish('cancelled')}>
      <View style={styles.content}>
        <TestCard />
        <ErrorText message={errorMessage} />
        <Button
          label="Approve payment"
          icon="lock-closed"
          onPress={() => submitOutcome('success')}
        />
        <View style={styles.buttonRow}>
          <Button
            label="Decline"
            variant="secondary"
            onPress={() => submitOutcome('decline')}
            style={styles.rowButton}
          />
          <Button
            label="Time out"
            variant="secondary"
            onPress={() => submitOutcome('timeout')}
            style={styles.rowButton}
          />
        </View>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  card: {
    gap: spacing.xxl,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  rowButton: {flex: 1},
});
