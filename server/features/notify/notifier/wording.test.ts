import {expect, test} from 'vitest';
import {LANGUAGES} from '#common/domain/languages';
import {TOPICS} from '#common/domain/notifications/channels';
import {asksToStop, isGsm, smsText} from '#common/domain/notifications/smsText';
import {wordText} from './wording';

const LINK = 'https://warten.example.org/p/K7M2PX/link#ABCDEFGHJKMNPQRSTUVW';
const NAME = 'Gemeinschaftspraxis „Am Mühlbach“ – Dr. Çelik & Dr. Šimek';
const practice = {name: NAME, phone: '040 123456', address: null, timeZone: 'Europe/Berlin'};
const at = Date.parse('2027-08-25T08:00:00Z');

/** The two last messages have no link, and are rare enough to be said in full. */
const WITH_LINK = TOPICS.filter(topic => topic !== 'request_expired' && topic !== 'practice_deleted');

test.each(LANGUAGES)('every SMS in %s has its link, and is one segment where the alphabet allows', language => {
  for (const topic of WITH_LINK) {
    for (const message of [{at, room: 'Raum 2'}, ...(topic === 'leave_later' || topic === 'called' ? [{}] : [])]) {
      const {sms} = wordText(practice, {topic, createdAt: at, at}, {kind: 'booking', language}, message, LINK);
      expect(sms).toMatch(/^Gemeinschaftspr/);
      expect(sms.endsWith(` ${LINK}`)).toBe(true);
      if (language === 'tr' || language === 'uk' || language === 'ar') continue;
      expect.soft(isGsm(sms), sms).toBe(true);
      expect.soft(sms.length, sms).toBeLessThanOrEqual(160);
    }
  }
});

test('a name keeps its umlauts, and loses only what an SMS cannot hold cheaply', () => {
  expect(smsText(NAME, 'Hallo')).toBe('Gemeinschaftspraxis "Am Mühlbach" - Dr. Çelik & Dr. Simek: Hallo');
  expect(smsText('Praxis', 'Sıra sizde, lütfen giriş yapın')).toBe('Praxis: Sıra sizde, lütfen giriş yapın');
});

test.each(['STOP', ' stopp!', 'Arrêt', 'İPTAL', 'стоп'])('the reply %s asks to stop', reply => {
  expect(asksToStop(reply)).toBe(true);
});

test.each(['Stopfen Sie mich dazwischen', 'Durchwahl?', 'Bin am Busstop'])('the reply %s does not', reply => {
  expect(asksToStop(reply)).toBe(false);
});
