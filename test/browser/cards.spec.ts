import {CARD_KINDS} from '#common/contract/cards';
import {addCard} from '#server/features/notify/cards/cards';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

const at = '2027-02-02T08:30:00Z';

const SHOWN = {
  insurance_card: [{}, 'Please bring your insurance card'],
  insurance_card_and_referral: [{at}, /insurance card and referral.*For your appointment tomorrow at 09:30/],
  leave_now: [{}, 'Time to leave'],
  leave_later: [{at, minutes: 15}, /No need to leave yet.*Leave at 09:30\. We assume your journey takes 15 min/],
  delayed: [{at}, /later than expected.*now at about 09:30/],
  fill_in: [{text: 'Anamnese <neu>'}, /Please fill in a form.*Anamnese <neu>/],
  ready: [{}, 'Your prescription is ready'],
  declined: [{}, 'request was declined'],
  card_needed: [{}, 'needs your insurance card'],
  reopened: [{}, 'looking at your request again'],
  answered: [{text: 'Orthopädie'}, /has answered.*Orthopädie/],
  question: [{}, 'has a question'],
  expired: [{}, 'expired unanswered'],
  cancelled: [{at}, /cancelled your appointment.*It was tomorrow at 09:30/],
  moved: [{at: '2027-02-08T07:00:00Z'}, 'It is now Mon 8 Feb at 08:00'],
  changed_by_link: [{at}, /with your link.*was tomorrow at 09:30.*phone the practice/],
  earlier_slot: [{at}, 'You could come tomorrow at 09:30'],
  message: [{text: 'Bitte nüchtern kommen'}, 'Bitte nüchtern kommen'],
  broadcast: [{text: 'Bitte Hintereingang benutzen'}, 'Bitte Hintereingang benutzen'],
  moved_queue: [{text: 'Labor'}, /moved you to another queue.*Labor/],
  queue_cleared: [{}, 'had to end this queue'],
  day_closed: [{}, 'closed for today'],
  day_ended: [{}, 'The day ended before your turn came'],
  removed: [{}, /removed you from the queue.*phone the practice/],
  all_removed: [{}, /removed what you sent.*phone the practice/],
};

test('every kind of card shows in words on Practice home, and can be put away', async ({open, server}) => {
  const practice = await practiceWithQueue(server, 5);
  const {deviceId} = await ticketFor(server, practice);
  const kinds = Object.entries(CARD_KINDS).flatMap(([type, ofType]) => ofType.map(kind => ({type, kind})));
  await server.services.store.write(practice.id, async scope => {
    const {deviceRef} = await scope
      .from('tickets')
      .select('deviceRef')
      .where('deviceRef', 'is not', null)
      .executeTakeFirst();
    for (const card of kinds) await addCard(scope, {...card, deviceRef, content: SHOWN[card.kind][0]});
  });

  const page = await open.phone(`/p/${practice.code}`, {deviceId, timezoneId: 'Europe/Istanbul'});
  const cards = page.getByRole('list', {name: 'Messages from the practice'}).getByRole('listitem');
  await expect(cards).toHaveCount(kinds.length);
  for (const {kind} of kinds) await expect(cards.filter({hasText: SHOWN[kind][1]}).first()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Dismiss: Please bring your insurance card').click();
  await expect(cards).toHaveCount(kinds.length - 1);
  await button(page, 'See request').first().click();
  await expect(page).toHaveURL(/\/(prescription|requests)$/);
});
