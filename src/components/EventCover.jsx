import {Image, StyleSheet, View} from 'react-native';
import CoverArtwork from '../assets/artwork/CoverArtwork';

function getVariantIndex(eventId) {
  return Array.from(eventId ?? '').reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
}

/** The artwork lies under the photo, so it shows while the photo loads and when offline. */
export default function EventCover({
  event,
  height,
  isThumbnail = false,
  style,
  children,
}) {
  const uri = (isThumbnail && event.coverThumbnailUrl) || event.coverUrl;
  return (
    <View style={[styles.cover, {height}, style]}>
      <CoverArtwork
        type={event.type}
        variantIndex={getVariantIndex(event.id)}
      />
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {overflow: 'hidden'},
});
