import {useState} from 'react';
import {
  Button,
  IconButton,
  NoticeCard,
  PatternHeader,
  QueryState,
  Screen,
  ScrollContent,
} from '../../components';
import {useRotation, useRotationProgress} from '../../hooks/useRotation';
import PlanSheet from './PlanSheet';
import RoundTables from './RoundTables';
import RoundTimer from './RoundTimer';
import StartRoundButton from './StartRoundButton';
import UnplannedRotation from './UnplannedRotation';

export default function RotationScreen({route}) {
  const {eventId} = route.params;
  const query = useRotation(eventId);
  const plan = query.data?.plan;
  const progress = useRotationProgress(eventId, plan);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  const hasNextRound = plan && progress.roundNumber < plan.rounds.length;

  return (
    <Screen
      header={
        <PatternHeader
          title="Table rotation"
          right={
            plan && (
              <IconButton
                icon="options-outline"
                label="Replan"
                onPress={openSheet}
              />
            )
          }>
          {plan && <RoundTimer plan={plan} progress={progress} />}
        </PatternHeader>
      }
      footer={hasNextRound && <StartRoundButton progress={progress} />}>
      <QueryState
        query={query}
        offlineMessage="Offline – showing the saved plan">
        {rotation => (
          <ScrollContent onRefresh={query.refetch}>
            {plan?.isOutdated && (
              <NoticeCard
                icon="people"
                title="The guest list has changed"
                message="Replan to seat everyone who's here now.">
                <Button
                  label="Replan the rounds to come"
                  size="small"
                  onPress={openSheet}
                />
              </NoticeCard>
            )}
            {plan ? (
              <RoundTables
                key={progress.roundNumber}
                rotation={rotation}
                progress={progress}
              />
            ) : (
              <UnplannedRotation rotation={rotation} onPlan={openSheet} />
            )}
            <PlanSheet
              rotation={rotation}
              startedRoundCount={progress.roundNumber}
              isVisible={isSheetVisible}
              onClose={() => setIsSheetVisible(false)}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
