import { useState } from 'react';
import { useNamedFulfilment } from '../../hooks/cart/useCart';
import { Sheet } from '../sheet';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Checkbox } from '../ui/Choice';
import { Column, Row } from '../ui/Stack';

export const NO_FILTERS = { brand: undefined, inStock: undefined };

const half = { flexGrow: 1 };

export function FilterSheet({ filters, brands, onApply, onClose }) {
  const [chosen, setChosen] = useState(filters);
  const { where } = useNamedFulfilment();
  const options = [...new Set([...brands, filters.brand].filter(Boolean))].map((brand) => ({
    value: brand,
    label: brand,
  }));
  const apply = (applied) => {
    onApply(applied);
    onClose();
  };
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row wrap gap="between">
          <Button kind="outline" label="Reset" onPress={() => apply(NO_FILTERS)} style={half} />
          <Button label="Apply" onPress={() => apply(chosen)} style={half} />
        </Row>
      }
    >
      <Column gap="between">
        <Section title={`Stock ${where}`}>
          <Checkbox
            label="In stock only"
            checked={Boolean(chosen.inStock)}
            onChange={(on) => setChosen({ ...chosen, inStock: on || undefined })}
          />
        </Section>
        <Section title="Brand">
          <ChipGroup
            label="Brand"
            options={[{ value: '', label: 'Any brand' }, ...options]}
            value={chosen.brand ?? ''}
            onChange={(brand) => setChosen({ ...chosen, brand: brand || undefined })}
          />
        </Section>
      </Column>
    </Sheet>
  );
}
