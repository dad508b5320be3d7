export {applyScoreChange} from './applyScoreChange';
export {enterGameResult} from './enterGameResult';
export {reopenGame} from './reopenGame';
