import { RemovableChip } from '../ui/Chip';
import { Row } from '../ui/Stack';

export function ActiveFilters({ filters, onChange, onEdit }) {
  const labels = Object.entries({ brand: filters.brand, inStock: filters.inStock && 'In stock only' });
  const active = labels.filter(([, label]) => label);
  if (active.length === 0) return null;
  return (
    <Row wrap>
      {active.map(([name, label]) => (
        <RemovableChip
          key={name}
          label={label}
          onPress={onEdit}
          onRemove={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </Row>
  );
}
