export {createTeam} from './createTeam';
export {deleteTeam} from './deleteTeam';
export {leaveTeam, removeMember} from './endMembership';
export {regenerateInviteCode} from './inviteCodes';
export {joinTeam} from './joinTeam';
export {updateMembership} from './updateMembership';
export {updateTeam} from './updateTeam';
