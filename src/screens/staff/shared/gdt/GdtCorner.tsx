import {useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {useFolder, useIncomingFiles} from '#common/data/staff/gdt/incoming';
import {useSentPatients} from '#common/data/staff/gdt/sentPatients';
import {makeStyles, useLayout} from '#common/theme';
import {Stack} from '#components/ui/Stack';
import {FolderNotices} from './FolderNotices';
import {SentPatientCard} from './SentPatientCard';

/** Watches the folder on every staff screen. What comes is shown in a corner, where it interrupts no typing. */
export default function GdtCorner(): ReactElement {
  const styles = useStyles();
  const wide = useLayout() === 'wide';
  useIncomingFiles();
  const patients = useSentPatients()?.filter(({putAway}) => !putAway) ?? [];
  const {connection, badFiles, isOnSettingsPage} = useFolder();
  const trouble = [connection, ...badFiles.map(({name}) => name)].join();
  const [dismissed, setDismissed] = useState<string>();
  if (dismissed !== undefined && dismissed !== trouble) setDismissed(undefined);
  // The latest is on top, so that no card moves under the pointer.
  return (
    <ScrollView style={[styles.corner, !wide && styles.aboveTabs]}>
      <Stack gap="s" aria-live="polite">
        {patients.map(patient => (
          <SentPatientCard key={patient.id} patient={patient} />
        ))}
        {dismissed !== trouble && !isOnSettingsPage && <FolderNotices onDismiss={() => setDismissed(trouble)} />}
      </Stack>
    </ScrollView>
  );
}

const useStyles = makeStyles(({space}) => ({
  corner: {position: 'absolute', right: space.l, bottom: space.l, width: 358, maxWidth: '90%', maxHeight: '70%'},
  aboveTabs: {bottom: 80},
}));
