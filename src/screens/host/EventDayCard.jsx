import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button, EventRow, RowGroup, StatFigure} from '../../components';
import {useEventDashboard} from '../../hooks/useHosting';
import {spacing} from '../../theme';
import {formatTime} from '../../utils/dateTime';
import {formatAmount} from '../../utils/price';
import {formatNumber} from '../../utils/text';
import GenderBalance from './GenderBalance';

const UNKNOWN_FIGURE = '–';

/** A fraction of three-digit numbers does not fit a third of a small screen. */
function formatSoldFigure({soldCount, capacity}) {
  return capacity < 100 ? `${soldCount}/${capacity}` : formatNumber(soldCount);
}

/** Check-in stays reachable while the dashboard's figures are loading or unavailable. */
export default function EventDayCard({event}) {
  const navigation = useNavigation();
  const {data: dashboard} = useEventDashboard(event.id);
  const openScreen = name => navigation.navigate(name, {eventId: event.id});

  return (
    <RowGroup>
      <EventRow
        event={event}
        subtitle={`${formatTime(event.startsAt, event.timeZone)} · ${
          event.venueName
        }`}
        onPress={() => openScreen('EventDashboard')}
      />
      <View style={styles.body}>
        <View style={styles.figures}>
          <StatFigure label="Sold" value={formatSoldFigure(event)} />
          <StatFigure
            label="Checked in"
            value={dashboard?.checkedInCount ?? UNKNOWN_FIGURE}
          />
          <StatFigure
            label="Taken"
            value={
              dashboard
                ? formatAmount(
                    dashboard.payments.revenuePence,
                    dashboard.currency,
                  )
                : UNKNOWN_FIGURE
            }
          />
        </View>
        {dashboard && <GenderBalance event={dashboard} />}
        <Button
          label="Check people in"
          icon="scan-outline"
          onPress={() => openScreen('CheckIn')}
        />
        {event.pairingFormat && (
          <Button
            label="Table rotation"
            icon="sync-outline"
            variant="secondary"
            size="small"
            onPress={() => openScreen('Rotation')}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md},
  figures: {flexDirection: 'row'},
});
