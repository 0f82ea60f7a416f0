// Who is calling: accounts, members, the second factor, the audit log, and blocked devices.
import type {Feature} from '#server/core/feature';
import {audit} from './audit';
import {members} from './members';
import {secondFactor} from './secondFactor';
import {accounts} from './signIn';

export const identityFeatures: Feature[] = [accounts, secondFactor, audit, members];

export {markLossesTold, noteLoss} from './accounts/lostPractices';
export {enterLastPractice, enterPractice} from './accounts/sessions';
export {isSignUpOpen, setSignUpOpen} from './accounts/signUp';
export {auditAdminWrite} from './audit/adminWrites';
export {record} from './audit/log';
export {blockDevice, liftBlock, refuseBlocked} from './blocks/blocks';
export {addMember} from './members/members';
export {resetFactor} from './secondFactor/manage';
