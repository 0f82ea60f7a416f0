export const WORKFLOW_ACTIONS = ['send_reminder', 'send_chat', 'send_form'] as const;
export type WorkflowAction = (typeof WORKFLOW_ACTIONS)[number];

export const WORKFLOW_REMINDERS = ['insurance_card', 'insurance_card_and_referral'] as const;
export type WorkflowReminder = (typeof WORKFLOW_REMINDERS)[number];

export const isWorkflowReminder = (payload: string): payload is WorkflowReminder =>
  WORKFLOW_REMINDERS.some(kind => kind === payload);

export const DEFAULT_WORKFLOWS = [
  {trigger: 'ticket_created', action: 'send_reminder', payload: 'insurance_card'},
  {trigger: 'slot_booked', action: 'send_reminder', payload: 'insurance_card_and_referral'},
  {trigger: 'slot_tomorrow', action: 'send_reminder', payload: 'insurance_card_and_referral'},
] as const;
