import {HOUR, MINUTE} from '../time';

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

/** 60 patients on the practice's own Wi-Fi, half of them with a child, and what they book and ask. */
export const WAITING_ROOM_SHARE: Share = {
  persons: 90,
  tickets: 600,
  bookings: 240,
  conversations: 150,
  messages: 1500,
  uploads: 100,
};

/** Devices that appear on that Wi-Fi within this time of one another may be one prankster's. */
export const RUSH_GAP = 2 * MINUTE;
export const NEWCOMERS_PAUSED_FOR = HOUR;
