export {importRoster} from './importRoster';
export {importSchedule} from './importSchedule';
