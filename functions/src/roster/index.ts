export {
  deletePlayerLinkRequest,
  linkFamily,
  requestPlayerLink,
  unlinkFamily,
} from './familyLinks';
export {removePlayerPhoto, setPlayerPhoto} from './playerPhotos';
export {removePlayer} from './removePlayer';
export {savePlayer} from './savePlayer';
export {setFilmingDeclined} from './setFilmingDeclined';
