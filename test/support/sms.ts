import type {TestServer} from './server';

/** What `waiting-room practices sms CODE on` does. */
export const allowSms = (server: TestServer, practiceId: string) =>
  server.services.store.write(practiceId, scope => scope.updatePractice({smsAllowed: true}));

/** The personal link in a mail or an SMS. */
export const linkIn = (text: string) => /http\S+#\w+/.exec(text)[0];
