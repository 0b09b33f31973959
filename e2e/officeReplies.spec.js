import { test } from './support/staff.js';

test('a buyer reads the reply to their message under Contact us, offline too', async ({ app, staff }) => {
  const [question, answer] = ['Do you stock 14 mm anchors?', 'Yes, at Hornby. Ask for <b>Kiri</b>.'];
  await app.signIn('card@example.com');
  await app.tab('Account').click();
  await app.tap(/^Contact us/);
  await app.radio('Replies').click();
  await app.tap('Write a message');
  await app.fill({ Message: question });
  await app.tap('Send message');
  await app.see('Message sent');
  await app.tap(/^Contact us/);
  await app.radio('Replies').click();
  await app.see('Waiting');
  await app.radio('Write to us').click();

  await staff.search('Enquiries', 'anchors');
  await staff.click(staff.page.locator('tbody a'));
  await staff.page.getByLabel('Reply').fill(answer);
  await staff.press('Send reply');
  await staff.see('Reply sent');

  await app.radio('Replies').click();
  await app.see(answer);
  await app.saved('Kiri');
  await app.loseSignal();
  await app.page.reload();
  await app.radio('Replies (1)').click();
  await app.see(question);
  await app.see(answer);
});
