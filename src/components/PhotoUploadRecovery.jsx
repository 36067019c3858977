import {useAdapters} from '../context/AdaptersContext';
import Button from './Button';
import NoticeCard from './NoticeCard';

/** The next step after a failed upload or a denied permission. `upload` is from usePhotoUpload. */
export default function PhotoUploadRecovery({upload}) {
  const {systemSettings} = useAdapters();
  return (
    <>
      {upload.canRetry && (
        <Button
          label="Try that photo again"
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={upload.retryUpload}
        />
      )}
      {upload.isPermissionDenied && (
        <NoticeCard
          icon="images"
          title="Allow photos in Settings"
          message="Wellmet only sees the photos that you choose.">
          <Button
            label="Open Settings"
            size="small"
            onPress={systemSettings.openAppSettings}
          />
        </NoticeCard>
      )}
    </>
  );
}
