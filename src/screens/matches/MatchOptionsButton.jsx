import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {BottomSheet, IconButton, ListRow, RowGroup} from '../../components';
import BlockDialog from '../moderation/BlockDialog';
import ReportSheet from '../moderation/ReportSheet';

export default function MatchOptionsButton({match}) {
  const navigation = useNavigation();
  const [visibleOverlay, setVisibleOverlay] = useState(null);
  const {firstName} = match.otherUser;

  function closeOverlay() {
    setVisibleOverlay(null);
  }

  function openSafetyAdvice() {
    closeOverlay();
    navigation.navigate('SafetyAdvice');
  }

  function leaveMatch() {
    closeOverlay();
    navigation.popTo('Home', {screen: 'Matches'});
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Report or block"
        onPress={() => setVisibleOverlay('options')}
      />
      <BottomSheet
        isVisible={visibleOverlay === 'options'}
        title="Your safety"
        onClose={closeOverlay}>
        <RowGroup>
          <ListRow
            icon="shield-checkmark-outline"
            title="Staying safe"
            subtitle="Advice for meeting up"
            onPress={openSafetyAdvice}
          />
          <ListRow
            icon="flag-outline"
            title={`Report ${firstName}`}
            label={`Report ${firstName}`}
            subtitle="Tell the organisers, in confidence"
            isDestructive
            onPress={() => setVisibleOverlay('report')}
          />
          <ListRow
            icon="ban-outline"
            title={`Block ${firstName}`}
            label={`Block ${firstName}`}
            subtitle="End this match for good"
            isDestructive
            onPress={() => setVisibleOverlay('block')}
          />
        </RowGroup>
      </BottomSheet>
      <ReportSheet
        isVisible={visibleOverlay === 'report'}
        person={match.otherUser}
        matchId={match.id}
        onClose={closeOverlay}
        onReported={leaveMatch}
      />
      <BlockDialog
        isVisible={visibleOverlay === 'block'}
        person={match.otherUser}
        matchId={match.id}
        onClose={closeOverlay}
        onBlocked={leaveMatch}
      />
    </>
  );
}
