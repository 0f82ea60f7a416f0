import type {AuditEntry} from '#common/contract/audit';
import type {StaffKey, Translate} from '#common/i18n';

const ACTIONS: Record<string, StaffKey> = {
  signed_in: 'security.log.signedIn',
  signed_out: 'security.log.signedOut',
  signed_out_elsewhere: 'security.log.signedOutElsewhere',
  second_factor_proved: 'security.log.factorProved',
  second_factor_wrong: 'security.log.factorWrong',
  second_factor_on: 'security.log.factorOn',
  second_factor_off: 'security.log.factorOff',
  recovery_code_used: 'security.log.recoveryUsed',
  recovery_codes_renewed: 'security.log.recoveryRenewed',
  account_deleted: 'security.log.accountDeleted',
  suspended: 'security.log.suspended',
  resumed: 'security.log.resumed',
  sms_allowed: 'reach.smsAllowed',
  sms_forbidden: 'reach.smsForbidden',
  bookings_exported: 'exchange.export.logged',
  'POST /members': 'security.log.invited',
  'POST /members/:id/invitation': 'security.log.invitedAgain',
  'PATCH /members/:id': 'security.log.roleChanged',
  'DELETE /members/:id': 'security.log.removed',
  'POST /queues': 'security.log.queueAdded',
  'DELETE /queues/:id': 'security.log.queueDeleted',
  'PATCH /practice': 'security.log.practiceChanged',
  'PATCH /practice/holidays': 'security.log.holidaysChanged',
  'PUT /practice/logo': 'security.log.logoChanged',
  'DELETE /practice/logo': 'security.log.logoRemoved',
  'PUT /practice/second-factor': 'security.log.requirementChanged',
};

const FIELDS: Record<string, StaffKey> = {
  'role=admin': 'settings.roles.admin',
  'role=staff': 'settings.roles.staff',
  'required=true': 'security.on',
  'required=false': 'security.off',
  'chatEnabled=true': 'security.log.chatOn',
  'chatEnabled=false': 'security.log.chatOff',
  name: 'account.create.name',
  city: 'account.create.city',
  address: 'settings.practice.address',
  phone: 'settings.practice.phone',
  onCallPhone: 'settings.practice.onCallPhone',
  email: 'account.signIn.email',
  imprint: 'settings.practice.imprint',
  primaryColor: 'shell.pages.Branding',
  bookingNoticeMinutes: 'shell.pages.BookingRules',
  bookingHorizonDays: 'shell.pages.BookingRules',
};

/** A route without words of its own is still shown, by its address. */
export function describeEntry(t: Translate<StaffKey>, {action, subject, fields = []}: AuditEntry): string {
  const known = ACTIONS[action];
  // Where there is a subject, it is the name or address that was sent.
  const told = subject ? fields.filter(field => field.includes('=')) : fields;
  const details = new Set([subject ?? [], told.flatMap(field => (FIELDS[field] ? t(FIELDS[field]) : []))].flat());
  return [known ? t(known) : t('security.log.other', {action}), [...details].join(', ')].filter(Boolean).join(': ');
}
