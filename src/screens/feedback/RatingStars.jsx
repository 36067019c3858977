import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components';
import {RATINGS} from './ratings';

function getStarIcon(fill) {
  if (fill >= 0.75) {
    return 'star';
  }
  return fill >= 0.25 ? 'star-half' : 'star-outline';
}

/** Draws `rating` to the nearest half star. */
export default function RatingStars({rating}) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} out of 5 stars`}
      style={styles.stars}>
      {RATINGS.map(position => (
        <Icon
          key={position}
          name={getStarIcon(rating - position + 1)}
          size={16}
          color="accentStrong"
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: {flexDirection: 'row', gap: 2},
});
