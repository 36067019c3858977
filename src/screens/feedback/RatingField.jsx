import {Animated, StyleSheet, View} from 'react-native';
import {AppText, ErrorText, Icon, PressableScale} from '../../components';
import {
  interpolateProgress,
  useTransitionValue,
} from '../../hooks/useTransitionValue';
import {durations, spacing} from '../../theme';
import {formatCount} from '../../utils/text';
import {RATINGS, RATING_LABELS} from './ratings';

function StarButton({rating, selectedRating, onSelect}) {
  const isFilled = rating <= selectedRating;
  const progress = useTransitionValue(isFilled, {duration: durations.short});
  return (
    <PressableScale
      role="radio"
      label={formatCount(rating, 'star')}
      aria-checked={rating === selectedRating}
      pressedScale={0.85}
      onPress={() => onSelect(rating)}
      style={styles.star}>
      <Animated.View
        style={{transform: [{scale: interpolateProgress(progress, 0.9, 1)}]}}>
        <Icon
          name={isFilled ? 'star' : 'star-outline'}
          size={44}
          color={isFilled ? 'accentStrong' : 'outlineStrong'}
        />
      </Animated.View>
    </PressableScale>
  );
}

export default function RatingField({value, onChange, error}) {
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {RATINGS.map(rating => (
          <StarButton
            key={rating}
            rating={rating}
            selectedRating={value}
            onSelect={onChange}
          />
        ))}
      </View>
      {error ? (
        <ErrorText message={error} />
      ) : (
        <AppText
          variant="bodyStrong"
          color={value ? 'text' : 'textSecondary'}
          aria-live="polite">
          {RATING_LABELS[value] ?? 'Tap a star'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm},
  stars: {flexDirection: 'row'},
  star: {width: 51, height: 51, alignItems: 'center', justifyContent: 'center'},
});
