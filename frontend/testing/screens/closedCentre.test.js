import { standIn } from '../standIn';
import { CENTRE, VARIANT } from '../standIn/fixtures';
import { button, comeBackToApp, gloveLink, launch, see, setUpPhone, tap } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();

test('when the buyer’s centre closes for good, its stock stops being on sale and the page says why', async () => {
  standIn.setStock(VARIANT['GLOVE-L'], CENTRE.ALB, 40);
  await launch(gloveLink('L'));
  await tap('Check trade centre stock');
  await tap(/^Albany,/);
  await tap('Pick up here');
  expect(button('Add to cart')).toBeEnabled();

  standIn.closeCentreForGood(CENTRE.ALB);
  await comeBackToApp();
  await see(/Albany has closed for good/);
  expect(button('Add to cart')).toBeDisabled();
});
