export interface Papers {
  card: string;
  referral: string;
}

/** A locked phone shows these to whoever looks, so none names a person, a practice or a matter. */
export interface PushWords {
  title: string;
  yourTurn: string;
  room: (name: string) => string;
  reception: string;
  callWithdrawn: string;
  missed: string;
  /** The title, for a device with two appointments on one day. */
  appointmentAt: (time: string) => string;
  leave_now: string;
  /** Both take the new clock time, where one is known. */
  hold: string;
  leave_later: (time?: string) => string;
  delayed: (time?: string) => string;
  assumedJourney: (minutes: number) => string;
  insurance_card: (papers: Papers) => string;
  insurance_card_and_referral: (papers: Papers) => string;
  chat: string;
  form: string;
  prescription: string;
  booking: string;
  notice: string;
}

interface PaperWords {
  headline: string;
  lead: string;
  steps: [string, string, string];
  code: string;
  noAccount: string;
  /** One line, for readers of this language on a poster in another. */
  inShort: string;
  /** For the poster of a practice that takes no walk-ins. */
  byAppointment: Pick<PaperWords, 'headline' | 'lead' | 'steps' | 'inShort'>;
  noPhone: string;
  emergency: string;
  yourNumber: string;
  scanSlip: string;
  scanAppointment: string;
}

/** The pages that the server writes itself, where the app cannot run or an address is wrong. */
interface PageWords {
  cannotShow: string;
  pleaseRing: string;
  pleaseComeIn: string;
  whatItNeeds: string;
  tryAgain: string;
  notFound: string;
  checkAddress: string;
  findPractice: string;
  unavailable: string;
  tryLater: string;
}

export interface PatientWords {
  page: PageWords;
  push: PushWords;
  paper: PaperWords;
  /** The title of a calendar entry. */
  appointment: string;
}

export interface StaffWords {
  codeMail: {subject: string; lead: string; rest: string};
  invitationMail: (practice: string, link: string, days: number) => {subject: string; text: string};
  restoreMail: {subject: string; text: (when: string, hasBookings: boolean) => string};
  statisticsHeadings: string[];
}
