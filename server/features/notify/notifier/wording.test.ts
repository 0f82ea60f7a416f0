import bidiFactory from 'bidi-js';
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
    for (const message of [
      {at, room: 'Raum 2'},
      {at, preset: 'same_time' as const},
      {preset: 'hold' as const},
      ...(topic === 'leave_later' || topic === 'called' ? [{}] : []),
    ]) {
      const {sms} = wordText(practice, {topic, createdAt: at, at}, {kind: 'booking', language}, message, LINK);
      expect(sms).toMatch(/^\p{Cf}*Gemeinschaftspr/u);
      expect(sms.endsWith(` ${LINK}`)).toBe(true);
      if (language === 'tr' || language === 'uk' || language === 'ar') continue;
      expect.soft(isGsm(sms), sms).toBe(true);
      expect.soft(sms.length, sms).toBeLessThanOrEqual(160);
    }
  }
});

test('no SMS in Arabic has more parts than in Ukrainian', () => {
  // Outside the GSM alphabet, each part of a long SMS holds 67 characters.
  const parts = (topic, language) => {
    const occasion = {topic, createdAt: at, at};
    const {sms} = wordText(practice, occasion, {kind: 'booking', language}, {at, room: 'Raum 2'}, LINK);
    return Math.ceil(sms.length / 67);
  };
  expect(TOPICS.filter(topic => parts(topic, 'ar') > parts(topic, 'uk'))).toEqual([]);
});

test('an SMS in Arabic reads from the right, and its name, room, time, number and link from the left', () => {
  const bidi = bidiFactory();
  const shown = (topic, link?: string) => {
    const named = {...practice, name: 'Praxis Nord & Co.'};
    const occasion = {topic, createdAt: at, at};
    const {sms} = wordText(named, occasion, {kind: 'ticket', language: 'ar'}, {at, room: '1. Stock'}, link);
    const leftToRight = bidi.getReorderedString(sms, bidi.getEmbeddingLevels(sms));
    return leftToRight.replace(/\p{Cf}/gu, '').replace(/[\u0600-\u06ff]+([ /][\u0600-\u06ff]+)*/g, '…');
  };
  expect(shown('called', LINK)).toBe(`${LINK} :… .1. Stock … .(10:00) … :Praxis Nord & Co.`);
  expect(shown('request_expired')).toBe('040 123456 .… .… :Praxis Nord & Co.');
});

test('a name keeps its umlauts, and loses only what an SMS cannot hold cheaply', () => {
  expect(smsText(NAME, 'Hallo')).toBe('Gemeinschaftspraxis "Am Mühlbach" - Dr. Çelik & Dr. Simek: Hallo');
  expect(smsText('Praxis', 'Sıra sizde, lütfen giriş yapın')).toBe('Praxis: Sıra sizde, lütfen giriş yapın');
});

test.each(['STOP', ' stopp!', 'Arrêt', 'İPTAL', 'стоп', 'إيقاف', '\u200fايقاف الرسائل'])(
  'the reply %s asks to stop',
  reply => {
    expect(asksToStop(reply)).toBe(true);
  },
);

test.each(['Stopfen Sie mich dazwischen', 'Durchwahl?', 'Bin am Busstop', 'توقفت الحافلة'])(
  'the reply %s does not',
  reply => {
    expect(asksToStop(reply)).toBe(false);
  },
);
