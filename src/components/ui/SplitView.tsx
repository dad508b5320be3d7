import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {colors, spacing} from '../../styles/tokens';
import {IconButton} from './Button';
import {FontScaleLimit} from './FontScaleLimit';
import {Typography} from './Typography';

interface SplitViewProps {
  list: ReactNode;
  /** Mounted in a window that is wide enough for both panes, and while `isListCovered`. */
  detail: ReactNode;
  /** The detail fills a narrow window. It stays mounted, so it keeps its typed text and open sheets. */
  isListCovered?: boolean;
  /** Shown beside the back button while `isListCovered`. */
  detailTitle?: string;
  onShowList?(): void;
  onDetailTouch?(): void;
}

export function SplitView({
  list,
  detail,
  isListCovered = false,
  detailTitle,
  onShowList,
  onDetailTouch,
}: SplitViewProps) {
  const {t} = useTranslation();
  const {isSplit, gutter} = useLayout();
  const gutterStyle = {paddingHorizontal: gutter};
  return (
    <View style={[styles.container, gutterStyle]}>
      {/* Restyling a collapsable view would detach its native children, and an input would lose the focus. */}
      <View
        aria-hidden={isListCovered}
        collapsable={false}
        style={isSplit ? styles.listPane : styles.fullPane}>
        {list}
      </View>
      {(isSplit || isListCovered) && (
        <View
          collapsable={false}
          onTouchStart={onDetailTouch}
          style={
            isListCovered
              ? [StyleSheet.absoluteFill, styles.coveringPane, gutterStyle]
              : styles.fullPane
          }>
          {isListCovered && onShowList && (
            <View style={styles.header}>
              <IconButton
                label={t('common.back')}
                icon={ChevronLeft}
                onPress={onShowList}
              />
              <FontScaleLimit>
                <Typography
                  role="heading"
                  variant="title"
                  numberOfLines={1}
                  style={styles.title}>
                  {detailTitle}
                </Typography>
              </FontScaleLimit>
            </View>
          )}
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row', gap: spacing.xl},
  listPane: {width: '37%', minWidth: 330, maxWidth: 440},
  fullPane: {flex: 1},
  coveringPane: {backgroundColor: colors.background},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  title: {flex: 1},
});
