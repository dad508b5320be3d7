export {saveHighlight, updateReplay} from './editing';
export {
  deleteMediaItem,
  publishMediaItems,
  unpublishMediaItem,
} from './publishing';
export {addLinkedReplay, setReplayVideoLink} from './videoLinks';
