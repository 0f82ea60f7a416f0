// Who is calling: accounts, members, the second factor, the audit log, blocks, and what one network address holds.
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
export {block, liftBlock, refusalWithPhone, refuseBlocked} from './blocks/blocks';
export {addMember} from './members/members';
export {resetFactor} from './secondFactor/manage';
export {admit, hasChatFrom, noteOrigin, refuseBeyondShare, refuseSending, type Sending} from './sources/admission';
export {holdsPlace, holdsTime, sentFrom, type SentTable} from './sources/holdings';
export {newcomersAt, pauseNewcomers, rushAround} from './sources/newcomers';
export {foreignOrigins, hasStaffAt, noteStaffSource, originOf} from './sources/sources';
