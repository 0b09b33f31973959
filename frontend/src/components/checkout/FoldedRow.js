import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

/** Whether some fields are on show. Once they are `needed`, as they are while one is wrong, they stay. */
export function useUnfolded(needed) {
  const [unfolded, setUnfolded] = useState(needed);
  if (needed && !unfolded) setUnfolded(true);
  return [unfolded, setUnfolded];
}

/** Something that is already settled, in a slim card. `action` is the button that opens it up. */
export function FoldedRow({ icon, action, children }) {
  return (
    <Card style={styles.row}>
      <Icon name={icon} tone="brand" />
      {children}
      {action && <Button kind="link" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
});
