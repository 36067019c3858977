import {EmptyState, PagedList, PatternHeader, Screen} from '../../components';
import {useStaffEvents} from '../../hooks/useHosting';
import StaffEventRow from './StaffEventRow';

const GROUPS = {
  drafts: {
    title: 'Drafts',
    emptyState: {
      icon: 'create-outline',
      title: 'No drafts',
      message: 'Events you save without publishing wait here.',
    },
  },
  past: {
    title: 'Past events',
    emptyState: {
      icon: 'time-outline',
      title: 'No past events yet',
      message:
        'Completed and cancelled events are kept here, with their figures and feedback.',
    },
  },
};

export default function StaffEventGroupScreen({route}) {
  const {group} = route.params;
  const eventsQuery = useStaffEvents(group);
  return (
    <Screen header={<PatternHeader title={GROUPS[group].title} />}>
      <PagedList
        query={eventsQuery}
        renderItem={({item}) => <StaffEventRow event={item} />}
        emptyState={<EmptyState {...GROUPS[group].emptyState} />}
      />
    </Screen>
  );
}
