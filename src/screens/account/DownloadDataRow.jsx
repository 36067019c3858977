import {useState} from 'react';
import {ListRow, MutationDialog} from '../../components';
import {useDownloadExport} from '../../hooks/useAccount';

export default function DownloadDataRow() {
  const downloadExport = useDownloadExport();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        title="Download my data"
        icon="download-outline"
        onPress={() => setIsConfirming(true)}
      />
      <MutationDialog
        isVisible={isConfirming}
        icon="download"
        title="Download your data?"
        message="Your browser saves one file with your profile, tickets, picks and messages. Keep it somewhere private."
        confirmLabel="Download"
        successMessage="Your download has started"
        mutation={downloadExport}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
