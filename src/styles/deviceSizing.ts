import {RFValue} from 'react-native-responsive-fontsize';
import {
  heightPercentageToDP,
  widthPercentageToDP,
} from 'react-native-responsive-screen';
import {clampValue} from '../../domain/common/clampValue';

// These values depend on the device and not on its rotation, so they are computed once.

/** The longest screen side, in dp, up to which text keeps the size of its token. */
const BASE_SCREEN_LENGTH = 1194;

/** Enlarges text on the largest tablets. It is clamped because RFValue is linear in the screen length. */
export const textScale = clampValue(
  RFValue(100, BASE_SCREEN_LENGTH) / 100,
  1,
  1.12,
);

/** The diameter of an empty state's illustration: a share of the screen's shorter side. */
export const illustrationSize = clampValue(
  Math.min(widthPercentageToDP('18%'), heightPercentageToDP('18%')),
  116,
  148,
);
