import {crashReportRoutes} from '#common/contract/crashReports';
import {implement, type Feature} from '#server/core/feature';
import {readCrashReporting} from './settings';

export const crashReports: Feature = {
  endpoints: implement(crashReportRoutes, {
    reporter: {unscoped: ({services}) => readCrashReporting(services.config.env)},
  }),
};
