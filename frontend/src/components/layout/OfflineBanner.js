import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { formatAge } from '#rules/nzTime';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColours } from '../../context/theme';
import { useOldestRead, useReadAt } from '../../hooks/reads/useReadAt';
import { useSpokenStatus } from '../../hooks/ui/useAnnouncement';
import { useNow } from '../../hooks/ui/useNow';
import { connection } from '../../services/network/connection';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function troubleText({ online, slow, ourFault }) {
  if (online) return slow ? 'Slow connection.' : null;
  return ourFault ? 'There’s a problem at our end.' : 'You’re offline.';
}

function Banner({ trouble, readTimes }) {
  const backgroundColor = useColours().tones.caution.fill;
  useReadAt(readTimes);
  const readAt = useOldestRead();
  const now = useNow();
  useSpokenStatus(trouble);
  return (
    <Row role="status" accessible style={[styles.banner, { backgroundColor }]}>
      <Icon name="cloud-offline-outline" tone="caution" size={18} />
      <Text kind="label" tone="caution" frame grow>
        {trouble}
        {readAt && ` Showing saved information from ${formatAge(now - readAt)}.`}
      </Text>
    </Row>
  );
}

/**
 * What is wrong with the connection, and the age of whatever `useReadAt` says is on this screen or sheet.
 * `readTimes` are for a sheet that shows what its screen has read.
 */
export function OfflineBanner({ readTimes = [] }) {
  const trouble = useStore(connection, troubleText);
  return trouble && <Banner trouble={trouble} readTimes={readTimes} />;
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACE.md,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    paddingHorizontal: SPACE.between,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
  },
});
