import {useEffect, type ReactElement} from 'react';
import {chooseLanguage} from '#common/data/startData';
import {STAFF_LANGUAGES} from '#common/domain/languages';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {chime, keepSoundReady} from '#common/platform/attention';
import {useNeedsTap} from '#common/platform/attention/needsTap';
import {unlockSpeech} from '#common/platform/attention/speech';
import {LANGUAGE_NAMES} from '#components/screen/LanguageSwitch';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {SOUNDS, useSound} from './useSound';

const after = <Value,>(values: readonly Value[], value: Value): Value =>
  values[(values.indexOf(value) + 1) % values.length] ?? value;

/** Each button steps through its choices, which a remote control manages better than a menu. */
export function TvControls(): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const words = useWords();
  const {sound} = useSound();
  const needsTap = useNeedsTap();
  const waitsForPress = needsTap.sound && sound !== 'off';
  useEffect(keepSoundReady, []);
  useEffect(unlockSpeech, []);

  function changeSound(): void {
    const next = waitsForPress ? sound : after(SOUNDS, sound);
    useSound.setState({sound: next});
    if (next !== 'off') chime('call');
  }

  return (
    <Row>
      {/* Any press brings the wake lock, so one button that asks is enough. */}
      {needsTap.screen && !waitsForPress && (
        <Button small variant="secondary" icon="sun" label={words('push.screenOn')} onPress={() => {}} />
      )}
      <Button
        small
        variant={waitsForPress ? 'secondary' : 'quiet'}
        icon={sound === 'off' || waitsForPress ? 'volume-x' : 'volume-2'}
        label={t(`display.sound.${waitsForPress ? 'start' : sound}`)}
        onPress={changeSound}
      />
      <Button
        small
        variant="quiet"
        icon="globe"
        label={LANGUAGE_NAMES[language]}
        onPress={() => void chooseLanguage(after(STAFF_LANGUAGES, language)).catch(() => {})}
      />
    </Row>
  );
}
