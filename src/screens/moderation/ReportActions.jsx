import {useState} from 'react';
import {
  BottomSheet,
  Button,
  Footer,
  ListRow,
  MutationDialog,
  RowGroup,
} from '../../components';
import {useResolveReport} from '../../hooks/useReports';
import RemovePhotoDialog from './RemovePhotoDialog';
import SuspendDialog from './SuspendDialog';

export default function ReportActions({report}) {
  const {reported} = report;
  const resolveReport = useResolveReport(report.id);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      {!report.resolution && (
        <Footer>
          <Button label="Resolve report" onPress={() => setOverlay('menu')} />
        </Footer>
      )}
      <BottomSheet
        isVisible={overlay === 'menu'}
        title="What should happen?"
        onClose={closeOverlay}>
        <RowGroup>
          <ListRow
            title="Dismiss report"
            subtitle="No action on their account"
            icon="checkmark-circle-outline"
            onPress={() => setOverlay('dismiss')}
          />
          {reported.photos.length > 0 && (
            <ListRow
              title="Remove a photo"
              subtitle="They keep their account"
              icon="image-outline"
              onPress={() => setOverlay('removePhoto')}
            />
          )}
          <ListRow
            title="Suspend account"
            subtitle="They can no longer use Wellmet"
            icon="ban-outline"
            isDestructive
            onPress={() => setOverlay('suspend')}
          />
        </RowGroup>
      </BottomSheet>
      <MutationDialog
        isVisible={overlay === 'dismiss'}
        icon="checkmark"
        title="Dismiss this report?"
        message="The two of them stay blocked, and the report stays on record."
        confirmLabel="Dismiss report"
        successMessage="Report dismissed"
        mutation={resolveReport}
        variables={{resolution: 'dismissed'}}
        onClose={closeOverlay}
      />
      <RemovePhotoDialog
        isVisible={overlay === 'removePhoto'}
        photos={reported.photos}
        mutation={resolveReport}
        onClose={closeOverlay}
      />
      <SuspendDialog
        isVisible={overlay === 'suspend'}
        member={reported}
        mutation={resolveReport}
        variables={{resolution: 'suspended'}}
        onClose={closeOverlay}
      />
    </>
  );
}
