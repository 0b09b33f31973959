import { useContext } from 'react';
import { cartCoverageText, coverage, pickupAt, suggestCentre } from '#rules/centres';
import { counted } from '#rules/text';
import { SheetSettled } from '../../context/sheet';
import { useCartLines, useFulfilment } from '../../hooks/useCart';
import { Button } from '../ui/Button';
import { ChoiceCard } from '../ui/Choice';
import { Notice } from '../ui/Notice';
import { CentreSheet } from './CentreSheet';
import { placeText } from './describeCentre';

const COURIER = { deliveryType: 'courier' };

function Suggestion({ centres, here, choose }) {
  const best = suggestCentre(centres);
  if (!best) {
    const unknown = centres.some(({ cover }) => cover.unknown > 0);
    const message = unknown
      ? 'Stock has not been read for every item yet.'
      : 'No centre has everything. Each one shows what it is short of.';
    return <Notice tone={unknown ? 'plain' : 'caution'} message={message} />;
  }
  const able = centres.filter(({ cover }) => cover.complete).length;
  // Without a position the first of several is only first in the alphabet, which is no recommendation.
  if (!here && able > 1)
    return (
      <Notice
        tone="good"
        message={`${counted(able, 'centre')} have everything. Sort by distance to find the nearest.`}
      />
    );
  return (
    <Notice
      tone="good"
      message={`${here ? 'Nearest' : 'The one centre'} with everything: ${placeText(best, here)}`}
    >
      <Button compact label={`Pick up at ${best.name}`} onPress={() => choose(pickupAt(best))} />
    </Notice>
  );
}

function courierNote(needs) {
  if (needs.length === 0) return 'Sent from our warehouse';
  const cover = coverage(needs, COURIER);
  return cover.complete ? 'Can fill your whole cart' : cartCoverageText(cover);
}

/** Chooses courier or a pickup centre, showing how much of the cart each can supply. */
export function FulfilmentSheet({ onClose }) {
  const { needs, refresh } = useCartLines({ live: useContext(SheetSettled) });
  const { deliveryType } = useFulfilment();
  const intro = (shown) => (
    <>
      {needs.length > 0 && <Suggestion {...shown} />}
      <ChoiceCard
        icon="car-outline"
        title="Courier"
        note={courierNote(needs)}
        checked={deliveryType === 'courier'}
        onPress={() => shown.choose(COURIER)}
      />
    </>
  );
  return (
    <CentreSheet
      title="Choose a trade centre"
      forCart
      needs={needs}
      intro={intro}
      onRefresh={needs.length > 0 ? refresh : undefined}
      onClose={onClose}
    />
  );
}
