export {deleteAccount} from './deleteAccount';
export {redeemSignInCode, sendSignInCode} from './signInByCode';
export {updateDisplayName} from './updateDisplayName';
export {redeemVerificationCode, sendVerificationCode} from './verifyEmail';
