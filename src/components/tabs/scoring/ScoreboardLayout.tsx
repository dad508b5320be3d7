import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../styles/tokens';

interface ScoreboardLayoutProps {
  /** The period bar and the score panels. */
  score: ReactNode;
  players: ReactNode;
  plays: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** A final game has tables instead of score buttons, so a phone's side pane is wider. */
  isFinal?: boolean;
}

function ScrollPane({children}: {children: ReactNode}) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.paneContent}>
      {children}
    </ScrollView>
  );
}

/** Two panes in landscape and one in portrait. */
export function ScoreboardLayout({
  score,
  players,
  plays,
  footer,
  isFinal,
}: ScoreboardLayoutProps) {
  const {isShort, isCompact, width, height, gutter} = useLayout();
  const frameStyle = [
    styles.frame,
    {paddingHorizontal: gutter, paddingBottom: isShort ? spacing.md : gutter},
  ];
  if (isCompact || height > width) {
    return (
      <View style={frameStyle}>
        <View style={styles.mainPane}>
          <ScrollPane>
            {/* The panels keep their height, so that a new play never moves a button. */}
            <View
              style={[
                styles.portraitScore,
                !isCompact && styles.tabletPortraitScore,
              ]}>
              {score}
            </View>
            {players}
            {plays}
          </ScrollPane>
          {footer}
        </View>
      </View>
    );
  }
  return (
    <View style={[frameStyle, !isShort && styles.tabletFrame]}>
      <View style={styles.mainPane}>
        <ScrollPane>
          {score}
          {!isShort && players}
        </ScrollPane>
      </View>
      <View
        style={[
          styles.sidePane,
          isShort &&
            (isFinal ? styles.widePhoneSidePane : styles.phoneSidePane),
        ]}>
        <ScrollPane>
          {isShort && players}
          {plays}
        </ScrollPane>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, flexDirection: 'row', gap: spacing.md},
  tabletFrame: {gap: spacing.xl},
  mainPane: {flex: 1, gap: spacing.sm},
  sidePane: {width: '31%', minWidth: 240, gap: spacing.sm},
  phoneSidePane: {width: '35%'},
  widePhoneSidePane: {width: '55%'},
  portraitScore: {gap: spacing.md},
  tabletPortraitScore: {minHeight: 460},
  paneContent: {flexGrow: 1, gap: spacing.md},
});
