import { AddressBook } from '../../components/account/AddressBook';
import { Scroller } from '../../components/layout/Scroller';
import { SignedInOnly } from '../../components/layout/SignedInOnly';

export function AddressesScreen() {
  return (
    <SignedInOnly title="Saved addresses">
      {(me) => (
        <Scroller>
          <AddressBook addresses={me.addresses} />
        </Scroller>
      )}
    </SignedInOnly>
  );
}
