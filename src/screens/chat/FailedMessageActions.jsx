import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button, Chip, ErrorText} from '../../components';
import {sendPendingMessage} from '../../store/chatThunks';
import {pendingMessageRemoved} from '../../store/unsentMessagesSlice';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';

const REASONS_BY_ERROR_CODE = {
  rate_limited: "That's a lot of messages. Wait a minute.",
  chat_closed: 'The chat closed before this was sent.',
};

export default function FailedMessageActions({message}) {
  const dispatch = useDispatch();
  const {errorCode} = message;

  return (
    <View style={styles.container}>
      {errorCode === 'offline' ? (
        <Chip
          icon="time-outline"
          tone="accent"
          label="We'll send this when you're back online."
          style={styles.queuedChip}
        />
      ) : (
        <ErrorText
          message={
            REASONS_BY_ERROR_CODE[errorCode] ??
            getErrorMessage({code: errorCode})
          }
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="textDestructive"
          size="small"
          label="Delete"
          accessibilityLabel="Delete unsent message"
          onPress={() => dispatch(pendingMessageRemoved(message))}
        />
        {errorCode !== 'chat_closed' && (
          <Button
            variant="text"
            size="small"
            icon="refresh"
            label="Retry"
            onPress={() => dispatch(sendPendingMessage(message))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'flex-end', paddingTop: spacing.xs},
  queuedChip: {alignSelf: 'flex-end'},
  actions: {flexDirection: 'row', marginRight: -spacing.md},
});
