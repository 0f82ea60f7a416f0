// What patients send in: requests and forms, and when they are delivered.
import type {Feature} from '#server/core/feature';
import {delivery} from './delivery';
import {forms} from './forms';
import {inbox} from './inbox';
import {prescriptions} from './prescriptions';
import {records} from './records';
import {unanswered} from './unanswered';

export const requestsFeatures: Feature[] = [records, delivery, inbox, forms, prescriptions, unanswered];

export {readFormCard} from './forms/cards';
export {publishedForm} from './forms/forms';
export {noteEndings} from './unanswered/endings';
export {findRequest, viewOf as requestView} from './records/rows';
