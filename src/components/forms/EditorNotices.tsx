import {useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {EditorStatus} from '#common/data/staff/useEditor';
import {useStaffWords} from '#common/i18n';
import {space} from '#common/theme';
import {Notice} from '#components/ui/Notice';
import {webProps} from '#components/ui/webProps';
import {ClashNotice} from './ClashNotice';

/** Above an editor's fields: what became of its record meanwhile, or why saving was refused. */
export function EditorNotices({editor}: {editor: EditorStatus}): ReactElement | null {
  const t = useStaffWords();
  const {clashes, gone, canAdd, formError, stops} = editor;
  const frame = useRef<View>(null);
  // Only when a save was stopped: news that arrives by itself must not take the focus from someone who is typing.
  useEffect(() => void (stops > 0 && frame.current?.focus()), [stops]);
  if (!gone && !formError && clashes.length === 0) return null;
  return (
    <View ref={frame} style={{gap: space.m}} {...webProps({tabIndex: -1})}>
      {gone && (
        <Notice
          tone="warning"
          title={t('meanwhile.gone')}
          text={t(canAdd ? 'meanwhile.goneAdd' : 'meanwhile.goneCopy')}
        />
      )}
      {clashes.map(clash => (
        <ClashNotice key={clash.label} clash={clash} />
      ))}
      {formError && clashes.length === 0 ? <Notice tone="error" text={formError} /> : null}
    </View>
  );
}
