import {useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {selectGeneralNote} from '../../store/privateNotesSlice';
import ReportSheet from '../moderation/ReportSheet';
import CandidateTile from './CandidateTile';
import GeneralNoteCard from './GeneralNoteCard';
import {gridStyles} from './gridStyles';

/** Each tile subscribes to its own draft pick, so a toggle does not re-render the grid. */
export default function CandidateGrid({picks, onRefresh}) {
  const eventId = picks.event.id;
  const columnCount = useIsLargeText() ? 1 : 2;
  const refreshControl = useRefreshControl(onRefresh);
  const generalNote = useSelector(state =>
    selectGeneralNote(state, eventId),
  ).trim();
  // The candidate outlasts isReporting, so the sheet keeps its title while it closes.
  const [reportedCandidate, setReportedCandidate] = useState(null);
  const [isReporting, setIsReporting] = useState(false);
  const submittedIds = new Set(picks.userIds);

  const openReport = useCallback(candidate => {
    setReportedCandidate(candidate);
    setIsReporting(true);
  }, []);

  function closeReport() {
    setIsReporting(false);
  }

  return (
    <>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={picks.candidates}
        numColumns={columnCount}
        initialNumToRender={3}
        windowSize={7}
        refreshControl={refreshControl}
        contentContainerStyle={gridStyles.content}
        ListHeaderComponent={
          generalNote ? (
            <GeneralNoteCard eventId={eventId} text={generalNote} />
          ) : null
        }
        ListHeaderComponentStyle={gridStyles.fullRow}
        renderItem={({item: candidate}) => (
          <CandidateTile
            eventId={eventId}
            candidate={candidate}
            isSubmitted={submittedIds.has(candidate.id)}
            onReport={openReport}
            style={columnCount === 1 ? gridStyles.fullRow : gridStyles.cell}
          />
        )}
      />
      {reportedCandidate && (
        <ReportSheet
          isVisible={isReporting}
          person={reportedCandidate}
          eventId={eventId}
          onClose={closeReport}
          onReported={closeReport}
        />
      )}
    </>
  );
}
