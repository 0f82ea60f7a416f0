// What other programs ask of the server: Firestore, GDT, app links, crash reports and the health check.
import type {Feature} from '#server/core/feature';
import {appLinks} from './appLinks';
import {crashReports} from './crashReports';
import {firestore} from './firestore';
import {gdt} from './gdt';
import {health} from './health';

export const integrationsFeatures: Feature[] = [health, appLinks, crashReports, firestore, gdt];

export {readPhoneApps} from './appLinks/settings';
export {collectorOrigins} from './crashReports/settings';
export {checkFirestore} from './firestore/check';
