import { formatPhone } from '#rules/phone';
import { dial } from '../../utils/format';
import { Button } from './Button';

export function CallButton({ phone, style }) {
  if (!phone) return null;
  return (
    <Button
      kind="outline"
      compact
      icon="call-outline"
      label={`Call ${formatPhone(phone)}`}
      onPress={() => dial(phone)}
      style={style}
    />
  );
}
