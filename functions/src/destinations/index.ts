export {completeYouTubeConnection} from './completeYouTubeConnection';
export {
  setDestinationApproval,
  setDestinationSharing,
} from './destinationSharing';
export {disconnectDestination} from './disconnectDestination';
export {saveFacebookDestination} from './saveFacebookDestination';
export {startYouTubeConnection} from './startYouTubeConnection';
