export {remindFamilies} from './remindFamilies';
export {setAvailability} from './setAvailability';
