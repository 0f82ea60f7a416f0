/** All that the app asks of Bugsnag or Sentry. */
export type Reporter = (error: Error, options: {handled: boolean}) => void;

export interface ApiFailure {
  method: string;
  /** The route as declared, `/tickets/:id`, and never the URL that was called. */
  route: string;
  status: number;
}
