/** Built-in sentences travel as keys, and each reader's device shows `presets.<key>` in its own language. */
export const REPLY_PRESETS = [
  'noted',
  'come_now',
  'asking_doctor',
  'please_phone',
  'book_appointment',
  'bring_card',
  'ready_to_collect',
] as const;
export const BROADCAST_PRESETS = ['emergency_delay', 'running_late', 'back_on_time', 'wear_mask'] as const;
export const DECLINE_PRESETS = ['see_doctor_first', 'ask_specialist', 'too_early', 'please_phone'] as const;

export type ReplyPreset = (typeof REPLY_PRESETS)[number];
export type BroadcastPreset = (typeof BROADCAST_PRESETS)[number];
export type DeclinePreset = (typeof DECLINE_PRESETS)[number];
export type Preset = ReplyPreset | BroadcastPreset | DeclinePreset;

/** Whether the sentence has `{{minutes}}` in it. */
export const takesMinutes = (preset: Preset): boolean => preset === 'emergency_delay' || preset === 'running_late';
