import {Image, StyleSheet, View} from 'react-native';
import patternTile from '../assets/images/pattern-tile.png';

const TILE_HEIGHT = 258;

export default function Wallpaper() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Image source={patternTile} resizeMode="repeat" style={styles.pattern} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', pointerEvents: 'none'},
  // resizeMode="repeat" scales the tile down in an image shorter than TILE_HEIGHT.
  pattern: {
    width: '100%',
    height: '100%',
    minHeight: TILE_HEIGHT,
    opacity: 0.075,
  },
});
