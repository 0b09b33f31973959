import { memo } from 'react';
import { LIMITS } from '#rules/limits';
import { variantTitle } from '#rules/options';
import { groupThousands, shortened } from '#rules/text';
import { ChoiceCard } from '../ui/Choice';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';

const TITLES = {
  unknown: 'No SKU matches',
  quantity: `Needs a whole quantity from 1 to ${groupThousands(LIMITS.qty)}`,
};

/** In characters, for a line as typed or a product's name. */
const ROOM = 60;

const quoted = ({ text }) => `“${shortened(text.trim(), ROOM)}”`;

/** The lines that could not be placed, by cause, and a choice for each that reads two ways. */
export const Doubts = memo(function Doubts({ doubts, variants, chosen, onChoose }) {
  const having = (cause) => doubts.filter(({ why }) => why === cause);
  return (
    <>
      {Object.entries(TITLES).map(
        ([why, title]) =>
          having(why).length > 0 && (
            <Notice
              key={why}
              tone="bad"
              title={title}
              message={having(why).map(quoted).join('\n')}
              announce
            />
          ),
      )}
      {having('ambiguous').map((line, place) => (
        <Notice key={place} title={`Which did you mean by ${quoted(line)}?`} announce>
          <Column role="radiogroup" aria-label={quoted(line)}>
            {line.choices.map(({ variantId, qty }, at) => (
              <ChoiceCard
                key={at}
                icon="cube-outline"
                title={`${groupThousands(qty)} × SKU ${variants[variantId].sku}`}
                note={shortened(variantTitle(variants[variantId]), ROOM)}
                checked={chosen.get(line.text) === at}
                onPress={() => onChoose(line.text, at)}
              />
            ))}
          </Column>
        </Notice>
      ))}
    </>
  );
});
