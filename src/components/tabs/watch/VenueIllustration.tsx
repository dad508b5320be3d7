import {StyleSheet, View} from 'react-native';
import Svg, {Ellipse, G, Path, Rect} from 'react-native-svg';
import type {Sport} from '../../../../domain/teams/models';
import {groundColors, venueColors} from '../../../styles/mediaColors';

function Markings({sport}: {sport: Sport}) {
  if (sport === 'baseball') {
    return (
      <>
        <Path
          d="M160 172 62 116Q160 44 258 116Z"
          fill={venueColors.infield}
          stroke="none"
        />
        <Path
          d="M160 154 98 118 160 94 222 118Z"
          fill={groundColors.baseball.ground}
        />
        <Path d="M0 72 160 164 320 72" />
      </>
    );
  }
  if (sport === 'volleyball') {
    return (
      <Path d="M64 72H256L304 160H16ZM160 72V160M128 72 112 160M192 72 208 160" />
    );
  }
  return (
    <>
      <Path d="M0 60H320M160 60V180" />
      <Ellipse cx={160} cy={108} rx={60} ry={19} />
    </>
  );
}

/** A 16:9 drawing of the sport's playing surface, which fills its parent. */
export function VenueIllustration({sport}: {sport: Sport}) {
  const {ground, stripe} = groundColors[sport];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 180"
        preserveAspectRatio="xMidYMid slice">
        <Rect width={320} height={54} fill={venueColors.sky} />
        <Rect y={42} width={320} height={12} fill={venueColors.stands} />
        <Rect y={54} width={320} height={126} fill={ground} />
        <Path
          d="M40 54H80L0 168V92ZM120 54H160V180H76ZM200 54H240L320 168V180H244ZM280 54H320V92Z"
          fill={stripe}
        />
        <G fill="none" stroke={venueColors.marking} strokeWidth={1}>
          <Markings sport={sport} />
        </G>
      </Svg>
    </View>
  );
}
