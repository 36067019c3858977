import {StyleSheet, View} from 'react-native';
import {AppText, Card, Section} from '../../components';
import {useEvidenceMessages} from '../../hooks/useReports';
import {colors, radii, spacing} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';
import NextPageButton from './NextPageButton';
import {getMemberName} from './reportLabels';
import SectionQueryState from './SectionQueryState';

function EvidenceBubble({message, report}) {
  const {isFromReported} = message;
  const sender = isFromReported ? report.reported : report.reporter;
  return (
    <View
      accessible
      style={[
        styles.bubble,
        isFromReported ? styles.reported : styles.reporter,
      ]}>
      <AppText
        variant="chip"
        color={isFromReported ? 'matchText' : 'textSecondary'}>
        {getMemberName(sender)} · {formatDateTime(message.sentAt)}
      </AppText>
      <AppText selectable>{message.text}</AppText>
    </View>
  );
}

export default function EvidenceThread({report}) {
  const query = useEvidenceMessages(report.id);
  return (
    <Section title="Their chat">
      <SectionQueryState
        query={query}
        emptyIcon="chatbubbles-outline"
        emptyMessage="Neither of them sent a message.">
        {messages => (
          <Card style={styles.thread}>
            <NextPageButton query={query} label="Show earlier messages" />
            {[...messages].reverse().map(message => (
              <EvidenceBubble
                key={message.sequence}
                message={message}
                report={report}
              />
            ))}
          </Card>
        )}
      </SectionQueryState>
    </Section>
  );
}

const styles = StyleSheet.create({
  thread: {gap: spacing.sm},
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  reported: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.matchContainer,
  },
  reporter: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
});
