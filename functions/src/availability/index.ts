export {setAvailability} from './setAvailability';
