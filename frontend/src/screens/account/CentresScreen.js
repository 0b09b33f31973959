import { CentreDirectory } from '../../components/centres/CentreDirectory';
import { Screen } from '../../components/layout/Screen';

export function CentresScreen() {
  return (
    <Screen title="Trade centres">
      <CentreDirectory />
    </Screen>
  );
}
