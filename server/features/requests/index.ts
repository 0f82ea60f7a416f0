// What patients send in: prescription requests and forms.
import type {Feature} from '#server/core/feature';
import {forms} from './forms';
import {prescriptions} from './prescriptions';
import {unanswered} from './unanswered';

export const requestsFeatures: Feature[] = [forms, prescriptions, unanswered];

export {readFormCard} from './forms/cards';
export {publishedForm} from './forms/forms';
export {countUnanswered} from './unanswered/counts';
