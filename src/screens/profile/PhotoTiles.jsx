import {Image, StyleSheet, View} from 'react-native';
import {Icon, IconDisc, PressableScale, Spinner} from '../../components';
import {colors, radii, spacing} from '../../theme';

export function PhotoTile({uri, label, onPress}) {
  return (
    <PressableScale label={label} onPress={onPress} style={styles.tile}>
      <Image source={{uri}} style={styles.layer} />
      <IconDisc
        icon="ellipsis-horizontal"
        tone="surface"
        size={24}
        style={styles.editIcon}
      />
    </PressableScale>
  );
}

export function UploadingTile({uri}) {
  return (
    <View accessible aria-busy aria-label="Uploading photo" style={styles.tile}>
      <Image source={{uri}} style={styles.layer} />
      <View style={[styles.layer, styles.backdrop]}>
        <Spinner color="onPrimary" />
      </View>
    </View>
  );
}

/** Every empty tile adds a photo, but screen readers are given only the first. */
export function EmptyTile({isFirst, isDisabled, onPress}) {
  return (
    <PressableScale
      label="Add photo"
      aria-hidden={!isFirst}
      focusable={isFirst}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.tile}>
      <View style={[styles.layer, styles.outline]}>
        <Icon
          name={isFirst ? 'image' : 'add'}
          size={26}
          color={isFirst ? 'primary' : 'outlineStrong'}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, aspectRatio: 1},
  layer: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  backdrop: {backgroundColor: colors.backdrop},
  outline: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  editIcon: {position: 'absolute', right: spacing.xs, bottom: spacing.xs},
});
