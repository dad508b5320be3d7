export {cancelEvent} from './cancelEvent';
export {deleteEvent} from './deleteEvent';
export {restoreEvent} from './restoreEvent';
export {saveEvent} from './saveEvent';
