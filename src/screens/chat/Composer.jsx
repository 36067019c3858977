import {StyleSheet, TextInput, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, IconButton} from '../../components';
import {fieldStyles} from '../../components/inputs/fieldStyles';
import {sendNewMessage} from '../../store/chatThunks';
import {draftSaved, selectDraftText} from '../../store/unsentMessagesSlice';
import {colors, sizes, spacing} from '../../theme';
import {countCodePoints} from '../../utils/text';

const MAX_MESSAGE_LENGTH = 1000;
const COUNTER_THRESHOLD = 900;

export default function Composer({matchId, recipientName, canSend}) {
  const dispatch = useDispatch();
  const draftText = useSelector(state => selectDraftText(state, matchId));
  const text = draftText.trim();
  const length = countCodePoints(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function saveDraft(newText) {
    dispatch(draftSaved({matchId, text: newText}));
  }

  function handleSend() {
    dispatch(sendNewMessage({matchId, text}));
    saveDraft('');
  }

  return (
    <>
      {length >= COUNTER_THRESHOLD && (
        <AppText
          variant="caption"
          color={isTooLong ? 'error' : 'textSecondary'}
          align="right">
          {`${
            isTooLong ? 'Too long to send: ' : ''
          }${length}/${MAX_MESSAGE_LENGTH}`}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={`Message ${recipientName}`}
          placeholder={`Message ${recipientName}`}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          value={draftText}
          onChangeText={saveDraft}
          style={[fieldStyles.input, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!canSend || length === 0 || isTooLong}
          onPress={handleSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.lg,
    lineHeight: 20,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceVariant,
  },
});
