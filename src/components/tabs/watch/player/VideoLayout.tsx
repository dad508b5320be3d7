import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../../../hooks/useLayout';
import {colors, radii, spacing} from '../../../../styles/tokens';
import {Screen} from '../../../ui/Screen';
import {ScrollContent} from '../../../ui/ScrollContent';
import {VIDEO_ASPECT_RATIO} from '../videoSize';

/** What a scrolling panel starts and ends with. */
export interface PanelSlots {
  header: ReactNode;
  footer?: ReactNode;
}

export interface VideoLayoutProps {
  header: ReactNode;
  video: ReactNode;
  /** Stands under the video on a tablet in landscape, and scrolls with the panel otherwise. */
  details: ReactNode;
  /** On a tablet, follows `details` in landscape and ends the panel in portrait. A phone omits it. */
  footer?: ReactNode;
  renderPanel(slots: PanelSlots): ReactNode;
  isFullScreen?: boolean;
}

/** A video with a panel beside or below it. The video stays mounted through rotation and full screen. */
export function VideoLayout({
  header,
  video,
  details,
  footer,
  renderPanel,
  isFullScreen = false,
}: VideoLayoutProps) {
  const {width, height, isCompact, isShort, gutter} = useLayout();
  const isSideBySide = width > height;
  const hasDetailsUnderVideo = isSideBySide && !isShort;
  const isEdgeToEdge = isFullScreen || isCompact;
  return (
    <Screen>
      {!isFullScreen && header}
      <View style={[styles.fill, isSideBySide && styles.row]}>
        <View
          style={[
            isSideBySide || isFullScreen ? styles.fill : styles.stackedVideo,
            !isEdgeToEdge && {paddingHorizontal: gutter},
          ]}>
          <View
            style={[
              styles.frame,
              isFullScreen ? styles.fill : styles.inlineFrame,
              !isSideBySide && styles.stackedFrame,
              !isEdgeToEdge && styles.roundedFrame,
            ]}>
            {video}
          </View>
          {hasDetailsUnderVideo && !isFullScreen && (
            <ScrollContent hasGutter={false}>
              {details}
              {footer}
            </ScrollContent>
          )}
        </View>
        <View
          style={[
            isSideBySide
              ? styles.sidePanel
              : [styles.fill, {marginLeft: gutter}],
            {marginRight: gutter},
            isFullScreen && styles.hidden,
          ]}>
          {renderPanel({
            header: !hasDetailsUnderVideo && details,
            footer: !isSideBySide && !isCompact && footer,
          })}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  frame: {overflow: 'hidden', backgroundColor: colors.background},
  // The limit leaves room for the panel's fields while the keyboard is open.
  stackedVideo: {maxHeight: '45%'},
  stackedFrame: {width: '100%', flexShrink: 1, alignSelf: 'center'},
  inlineFrame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    marginBottom: spacing.lg,
  },
  roundedFrame: {borderRadius: radii.card},
  sidePanel: {width: '31%', minWidth: 300},
  hidden: {display: 'none'},
});
