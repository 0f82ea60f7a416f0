import * as z from 'zod/mini';
import {route} from './route';

const crashReporting = z.object({
  bugsnag: z.optional(z.object({apiKey: z.string(), url: z.string()})),
  sentry: z.optional(z.object({dsn: z.string()})),
});

export type CrashReporting = z.output<typeof crashReporting>;

export const crashReportRoutes = {
  reporter: route({
    method: 'GET',
    path: '/crash-reporting',
    summary: 'Where browsers send crash reports; empty when they send none',
    who: ['anyone'],
    answer: crashReporting,
  }),
};
