import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import Goal from 'lucide-react-native/icons/goal';
import Hand from 'lucide-react-native/icons/hand';
import Repeat from 'lucide-react-native/icons/repeat';
import Target from 'lucide-react-native/icons/target';
import type {ActionType} from '../../../../domain/scoring/models';

export const ACTION_ICONS: Record<ActionType, LucideIcon> = {
  goal: Goal,
  point: Target,
  assist: Footprints,
  foul: Flag,
  save: Hand,
  substitution: Repeat,
};
