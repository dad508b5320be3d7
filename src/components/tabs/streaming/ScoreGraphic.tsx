import {useMemo} from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import type {Side} from '../../../../domain/scoring/models';
import type {OverlayContent} from '../../../hooks/streaming/useOverlayContent';
import {VIDEO_ASPECT_RATIO} from '../../../services/streaming/videoSettings';
import {overlayColors} from '../../../styles/streamingColors';
import {colors, fonts, teamColors} from '../../../styles/tokens';

/** The sizes below are pixels of a 360p frame, which has this width. */
export const OVERLAY_BASE_WIDTH = 640;

/** It is part of a video frame, so it follows neither the device's nor the system's text scale. */
function OverlayText({
  style,
  children,
}: {
  style: StyleProp<TextStyle>;
  children: string;
}) {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={style}>
      {children}
    </Text>
  );
}

export function ScoreGraphic({
  content,
  width,
}: {
  content: OverlayContent;
  width: number;
}) {
  const {matchup, scores, statusText, banner} = content;
  const styles = useMemo(() => createStyles(width), [width]);

  function getSideStyle(side: Side) {
    const {color} = matchup[side];
    return {backgroundColor: color ? teamColors[color] : colors.opponent};
  }

  return (
    <View style={styles.frame}>
      <View style={styles.bar}>
        <View style={[styles.accent, getSideStyle('home')]} />
        <OverlayText style={[styles.text, styles.name]}>
          {matchup.home.shortName}
        </OverlayText>
        <View style={styles.scoreBox}>
          <OverlayText
            style={[
              styles.text,
              styles.score,
            ]}>{`${scores.home} – ${scores.away}`}</OverlayText>
        </View>
        <OverlayText style={[styles.text, styles.name]}>
          {matchup.away.shortName}
        </OverlayText>
        <View style={[styles.accent, getSideStyle('away')]} />
        <OverlayText style={[styles.text, styles.status]}>
          {statusText}
        </OverlayText>
      </View>
      {banner && (
        <View style={[styles.banner, getSideStyle(banner.side)]}>
          <OverlayText style={styles.text}>{banner.text}</OverlayText>
        </View>
      )}
    </View>
  );
}

function createStyles(width: number) {
  const scale = width / OVERLAY_BASE_WIDTH;
  return StyleSheet.create({
    frame: {
      width,
      height: width / VIDEO_ASPECT_RATIO,
      alignItems: 'flex-start',
      gap: 4 * scale,
      paddingHorizontal: 24 * scale,
      paddingTop: 18 * scale,
      pointerEvents: 'none',
    },
    bar: {
      height: 30 * scale,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: 5 * scale,
      backgroundColor: overlayColors.bar,
      overflow: 'hidden',
    },
    accent: {width: 6 * scale, alignSelf: 'stretch'},
    scoreBox: {
      alignSelf: 'stretch',
      justifyContent: 'center',
      backgroundColor: overlayColors.scoreBox,
    },
    text: {
      paddingHorizontal: 9 * scale,
      color: colors.textPrimary,
      fontFamily: fonts.condensedBold,
      fontSize: 18 * scale,
      includeFontPadding: false,
      textTransform: 'uppercase',
    },
    name: {maxWidth: 150 * scale},
    score: {color: colors.textInverse, fontSize: 23 * scale},
    status: {
      color: colors.primaryButton,
      fontFamily: fonts.condensedSemibold,
      fontSize: 16 * scale,
    },
    banner: {
      height: 28 * scale,
      maxWidth: '50%',
      justifyContent: 'center',
      borderRadius: 5 * scale,
    },
  });
}
