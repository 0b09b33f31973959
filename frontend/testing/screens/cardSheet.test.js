import { act, fireEvent, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../../src/constants/theme';
import { standIn } from '../standIn';
import { buyThrough, gloveLink, launchAs, see, setUpPhone, tap, wait } from './phone';

jest.mock('../../src/services/api', () => require('../standIn'));
setUpPhone();
afterEach(() => useColorScheme.mockReturnValue('light'));

const PROVIDER = 'https://pay.example.com/page/1';
const RETURN = 'http://127.0.0.1/pay/return/C1';

const page = () => screen.queryByTestId('card-page');

async function openSheet() {
  await launchAs('verified@example.com', gloveLink('L'));
  await buyThrough(1);
  await tap(/^Credit card/, 'radio');
  await tap(/^Place order/);
  await screen.findByTestId('card-page');
}

async function arriveAt(url) {
  fireEvent(page(), 'loadEnd', { nativeEvent: { url } });
  await wait(100);
}

test('the sheet follows HTTPS to a provider and a bank, follows nothing else, and carries no token', async () => {
  await openSheet();
  const { source, originWhitelist, onShouldStartLoadWithRequest } = page().props;
  const follows = (url, isTopFrame = true) => onShouldStartLoadWithRequest({ url, isTopFrame });
  expect(source).toEqual({ uri: `http://127.0.0.1${standIn.lastPaymentUrl()}` });
  expect(originWhitelist).toEqual(['*']);

  for (const url of [PROVIDER, 'https://bank.example.com/3ds', RETURN]) expect(follows(url)).toBe(true);
  for (const url of ['about:srcdoc', 'data:text/html,']) expect(follows(url, false)).toBe(true);
  for (const url of ['file:///notes.txt', 'intent://pay', 'data:text/html,'])
    expect(follows(url)).toBe(false);
  await act(async () => expect(follows('http://127.0.0.1.example.com/')).toBe(false));
  await see('The card page didn’t load');
});

test("a decline leaves the provider's page open for another card, until the buyer comes back", async () => {
  await openSheet();
  await arriveAt(PROVIDER);
  standIn.declineCard(standIn.lastPaymentUrl());
  await wait(5000);
  expect(page()).not.toBeNull();

  await arriveAt(RETURN);
  await see(/Your card was declined/);
  expect(page()).toBeNull();

  await tap('Retry payment');
  await arriveAt(PROVIDER);
  standIn.payCard(standIn.lastPaymentUrl());
  await see('Paid');
  expect(page()).toBeNull();
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'after %s the WebView is replaced, but not for ever',
  async (death) => {
    await openSheet();
    const { source } = page().props;
    for (let deaths = 0; deaths < 2; deaths++) {
      const dying = page();
      fireEvent(dying, death);
      expect(page() === dying).toBe(false);
      expect(page().props.source).toEqual(source);
    }
    fireEvent(page(), death);
    await tap('Try again');
    expect(page().props.source).toEqual(source);
  },
);

test('a provider that is down offers Try again', async () => {
  await openSheet();
  fireEvent(page(), 'httpError', { nativeEvent: { statusCode: 503 } });
  await tap('Try again');
  expect(page()).not.toBeNull();
});

test("in dark mode the sheet is dark, and only another site's page gets a light ground", async () => {
  useColorScheme.mockReturnValue('dark');
  await openSheet();
  expect(page()).toHaveStyle({ backgroundColor: PALETTES.dark.page });
  await arriveAt(PROVIDER);
  expect(page()).toHaveStyle({ backgroundColor: PALETTES.light.page });
  await arriveAt(RETURN);
  expect(page()).toHaveStyle({ backgroundColor: PALETTES.dark.page });
});
