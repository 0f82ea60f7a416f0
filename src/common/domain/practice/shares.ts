/** What one network address holds of one practice. */
export interface Share {
  /** Waiting or called. */
  persons: number;
  /** In any state, so that joining and leaving again fills no list. */
  tickets: number;
  /** That are still to come. */
  bookings: number;
  /** Chats, and requests and forms that the practice has not dealt with. */
  conversations: number;
  messages: number;
  /** Not yet sent with a request or form. */
  uploads: number;
}

/** Enough for a large family, or the few patients of one practice whom a mobile network gives the same address. */
export const SHARE: Share = {persons: 8, tickets: 40, bookings: 6, conversations: 10, messages: 200, uploads: 30};

/** A whole waiting room on the practice's own Wi-Fi. */
export const WAITING_ROOM_SHARE: Share = {
  persons: 240,
  tickets: 600,
  bookings: 600,
  conversations: 300,
  messages: 3000,
  uploads: 100,
};
