import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { ProductList } from '../../components/catalogue/ProductList';
import { Screen, TitleBand } from '../../components/layout/Screen';
import { Scroller } from '../../components/layout/Scroller';
import { EmptyState } from '../../components/layout/States';
import { Section } from '../../components/ui/Card';
import { RemovableChip } from '../../components/ui/Chip';
import { SearchPill } from '../../components/ui/Input';
import { Row } from '../../components/ui/Stack';
import { useDebounced } from '../../hooks/ui/useDebounced';
import { forgetSearch, isRecent, rememberSearch, searches } from '../../services/catalogue/recentSearches';

const TYPING_PAUSE_MS = 200;

function Recent({ onChoose }) {
  const recent = useStore(searches, (state) => state.recent);
  return (
    <Scroller>
      {recent.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="Find it fast"
          message="Type a product’s name, its brand or its SKU."
        />
      ) : (
        <Section title="Recent searches">
          <Row wrap>
            {recent.map((term) => (
              <RemovableChip
                key={term}
                label={term}
                onPress={() => onChoose(term)}
                onRemove={() => forgetSearch(term)}
              />
            ))}
          </Row>
        </Section>
      )}
    </Scroller>
  );
}

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const input = useRef(null);
  const lastRead = useRef(null);
  const remember = useCallback(() => {
    // A pause in the middle of a word is not a search: "glove" takes the place of "glo".
    const last = lastRead.current;
    if (last && q.startsWith(last) && /^\S/.test(q.slice(last.length))) forgetSearch(last);
    if (last !== q) lastRead.current = isRecent(q) ? null : q;
    rememberSearch(q);
  }, [q]);
  const blank = typed === '';
  useFocusEffect(
    useCallback(() => {
      if (!blank) return;
      lastRead.current = null;
      input.current?.focus();
    }, [blank]),
  );
  const header = (
    <TitleBand title="Search" root>
      <SearchPill
        ref={input}
        onBrand
        label="Name, brand or SKU"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => typed.trim() && rememberSearch(typed.trim())}
      />
    </TitleBand>
  );
  return (
    <Screen header={header}>
      {q && !blank ? (
        <ProductList q={q} onRead={remember} onClear={() => setTyped('')} />
      ) : (
        <Recent onChoose={setTyped} />
      )}
    </Screen>
  );
}
