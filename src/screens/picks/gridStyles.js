import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export const CELL_PADDING = spacing.md / 2;

// Padded cells, unlike a gap between flexible ones, keep a lone last tile at column width.
export const gridStyles = StyleSheet.create({
  content: {padding: spacing.lg - CELL_PADDING},
  cell: {width: '50%', padding: CELL_PADDING},
  fullRow: {padding: CELL_PADDING},
});
