import {HOUR, MINUTE} from '#common/domain/time';
import {expect, test} from '#test/support/browser';
import {conversation, storedOn, writeOnScreen} from '#test/support/chatScreens';
import {letTimePass} from '#test/support/clocks';

const TEXT = 'Are my blood results back?';

test('7. Chat expiry', async ({open, server}) => {
  const {code, admin} = await server.createPractice();
  const phone = await open.phone(`/p/${code}/chat`);
  const desk = await open.desk('/staff/chat', {token: admin.token});
  await writeOnScreen(phone, TEXT, 'Anna Berg');
  await desk.getByRole('button', {name: /Anna Berg/}).click();
  await expect(conversation(desk).getByText(TEXT)).toBeVisible();
  await expect(conversation(phone).getByText(/· Read$/)).toBeVisible();

  await letTimePass(server, [], 24 * HOUR + MINUTE);
  await expect(desk.getByText('No open chats')).toBeVisible();
  await expect(phone.getByText('No messages yet')).toBeVisible();
  for (const side of [phone, desk]) await expect(side.getByText(TEXT)).toHaveCount(0);
  await expect.poll(() => storedOn(phone)).not.toContain(TEXT);
});
