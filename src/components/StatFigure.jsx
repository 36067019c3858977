import {StyleSheet, View} from 'react-native';
import AppText from './AppText';

export default function StatFigure({value, label, color = 'text', style}) {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.figure, style]}>
      <AppText
        variant="title"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {flex: 1},
});
