import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type {ReplyStatus} from '../../../../domain/availability/models';
import {tones, type ColorName, type Tone} from '../../../styles/tokens';

export const REPLY_APPEARANCE: Record<
  ReplyStatus,
  {tone: Tone; icon: LucideIcon}
> = {
  going: {tone: 'success', icon: Check},
  maybe: {tone: 'warning', icon: CircleQuestionMark},
  cant_go: {tone: 'error', icon: X},
  no_reply: {tone: 'neutral', icon: CircleDashed},
};

export function getReplyColor(status: ReplyStatus): ColorName {
  return tones[REPLY_APPEARANCE[status].tone].foreground;
}
