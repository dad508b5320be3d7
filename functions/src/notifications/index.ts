export {deliverNotificationJob} from './deliverNotificationJob';
