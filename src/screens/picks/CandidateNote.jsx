import {StyleSheet, View} from 'react-native';
import {AppText, Icon} from '../../components';
import {colors, fonts, spacing} from '../../theme';

/** What the user noted about a candidate during the event, if anything. */
export default function CandidateNote({note}) {
  const text = note.text.trim();
  if (!text && !note.isProvisionalYes) {
    return null;
  }
  return (
    <View style={styles.note}>
      {note.isProvisionalYes && (
        <View style={styles.provisionalYes}>
          <Icon name="star" size={12} color="accentText" />
          <AppText variant="chip" color="accentText" style={styles.label}>
            Provisional yes
          </AppText>
        </View>
      )}
      {text ? (
        <AppText
          variant="chip"
          color="accentText"
          numberOfLines={4}
          style={styles.text}>
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.accentContainer,
  },
  provisionalYes: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  label: {flexShrink: 1, fontFamily: fonts.bold},
  text: {fontFamily: fonts.medium},
});
