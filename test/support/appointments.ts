import type {TestServer} from './server';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
/** The day after the test clock's Monday. */
export const TUESDAY = '2027-02-02';

/** A new practice, with shorthands for its slots and bookings. */
export async function openCalendar(server: TestServer, details = {}) {
  const practice = await server.createPractice(details);
  const {admin, code, queueId} = practice;

  /** Four slots from 09:00 on Tuesday, unless told otherwise. */
  const series = ({from = TUESDAY, ...more}: Record<string, unknown> = {}) => ({
    queueId,
    from,
    until: from,
    weekdays: EVERY_DAY,
    startTime: '09:00',
    endTime: '10:00',
    minutes: 15,
    ...more,
  });

  /** Books with a device of its own. */
  async function book(slot: {id: string}, body = {}, device = server.patient()) {
    const booking = await device.post(`/slots/${slot.id}/book`, {name: 'Ayşe Yılmaz', ...body});
    return {
      ...booking,
      device,
      path: `/bookings/${booking.id}`,
      mine: async () => (await device.get(`/practices/${code}/bookings`)).items,
      cards: async () => (await device.get(`/practices/${code}/cards`)).items,
    };
  }

  return {
    ...practice,
    server,
    series,
    book,
    addSlots: async (more?: Record<string, unknown>) => (await admin.post('/slots/series', series(more))).items,
    free: async (query = '') => (await server.nobody.get(`/practices/${code}/slots?${query}`)).items,
    calendar: async (day = TUESDAY) => (await admin.get(`/slots?from=${day}&until=${day}`)).items,
    untold: async () => (await admin.get('/cancellations')).items,
  };
}
