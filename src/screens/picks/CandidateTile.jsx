import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Card,
  Chip,
  Icon,
  IconDisc,
  PressableScale,
} from '../../components';
import {pickChanged, selectPickDraft} from '../../store/pickDraftsSlice';
import {selectPersonNote} from '../../store/privateNotesSlice';
import {colors, sizes, spacing} from '../../theme';
import CandidateNote from './CandidateNote';
import {CELL_PADDING} from './gridStyles';
import HeartIndicator from './HeartIndicator';

const PICK_LABEL = "Yes, I'd like to see them again";

function getAccessibleName({firstName, badgeNumber}, note) {
  return [
    firstName,
    badgeNumber && `Badge ${badgeNumber}`,
    note.isProvisionalYes && 'Provisional yes',
    note.text && `Your note: ${note.text}`,
    PICK_LABEL,
  ]
    .filter(Boolean)
    .join('. ');
}

function CandidateTile({eventId, candidate, isSubmitted, onReport, style}) {
  const {id: userId, firstName, photoUrl, badgeNumber} = candidate;
  const dispatch = useDispatch();
  const isPicked = useSelector(
    state => selectPickDraft(state, eventId)[userId] ?? isSubmitted,
  );
  const note = useSelector(state => selectPersonNote(state, eventId, userId));

  return (
    <View style={style}>
      <Card
        role="checkbox"
        aria-checked={isPicked}
        label={getAccessibleName(candidate, note)}
        isPadded={false}
        onPress={() =>
          dispatch(pickChanged({eventId, userId, isPicked: !isPicked}))
        }
        style={[styles.card, isPicked && styles.pickedCard]}>
        <View style={styles.photo}>
          <Icon name="person" size={48} color="outline" />
          {photoUrl && (
            <Image source={{uri: photoUrl}} style={StyleSheet.absoluteFill} />
          )}
          {badgeNumber && (
            <Chip
              tone="surface"
              label={`Badge ${badgeNumber}`}
              style={styles.badge}
            />
          )}
        </View>
        <CandidateNote note={note} />
        <View style={styles.details}>
          <AppText variant="heading" numberOfLines={2}>
            {firstName}
          </AppText>
          <View style={styles.choice}>
            <AppText
              variant="chip"
              color={isPicked ? 'matchText' : 'textSecondary'}
              style={styles.choiceLabel}>
              {PICK_LABEL}
            </AppText>
            <HeartIndicator isActive={isPicked} />
          </View>
        </View>
      </Card>
      <PressableScale
        label={`Report ${firstName}`}
        onPress={() => onReport(candidate)}
        style={styles.reportButton}>
        <IconDisc icon="flag-outline" tone="surface" size={28} />
      </PressableScale>
    </View>
  );
}

export default memo(CandidateTile);

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  // The shadow draws a ring without moving the content.
  pickedCard: {boxShadow: `0 0 0 3px ${colors.match}`},
  photo: {
    width: '100%',
    aspectRatio: 1.15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
  details: {flexGrow: 1, padding: spacing.md, paddingTop: spacing.sm},
  badge: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    minHeight: 22,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: 'auto',
  },
  choiceLabel: {flex: 1},
  reportButton: {
    position: 'absolute',
    top: CELL_PADDING,
    right: CELL_PADDING,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
