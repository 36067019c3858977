import {Image, StyleSheet, View} from 'react-native';
import {IconDisc, PressableScale} from '../../components';
import {colors, radii, spacing} from '../../theme';

function Photo({photo, label}) {
  return <Image source={{uri: photo.url}} alt={label} style={styles.photo} />;
}

/** With `onSelect`, the photos are a radio group. `children` fill the rest of the last row. */
export default function PhotoGrid({photos, selectedId, onSelect, children}) {
  return (
    <View style={[styles.grid, onSelect && styles.centered]}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          {onSelect ? (
            <PressableScale
              role="radio"
              label={`Photo ${index + 1}`}
              aria-checked={photo.id === selectedId}
              onPress={() => onSelect(photo.id)}>
              <Photo photo={photo} />
              {photo.id === selectedId && (
                <View style={styles.selection}>
                  <IconDisc icon="trash" tone="error" size={30} isSolid />
                </View>
              )}
            </PressableScale>
          ) : (
            <Photo photo={photo} label={`Photo ${index + 1}`} />
          )}
        </View>
      ))}
      {children && (
        <View style={[styles.cell, styles.lastCell]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.xs,
  },
  centered: {justifyContent: 'center', marginTop: spacing.xs},
  cell: {width: '50%', padding: spacing.xs},
  lastCell: {flexGrow: 1, justifyContent: 'center'},
  photo: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radii.field,
    backgroundColor: colors.divider,
  },
  selection: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.error,
    borderRadius: radii.field,
  },
});
