import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import type {QueryStatus} from '../../../../hooks/useQuery';
import {colors, spacing} from '../../../../styles/tokens';
import {Card} from '../../../ui/Card';
import {QueryBoundary} from '../../../ui/QueryBoundary';
import {ListSkeleton} from '../../../ui/Skeleton';
import {Typography} from '../../../ui/Typography';
import type {PanelSlots} from './VideoLayout';

/** A new first row must appear, rather than be inserted above the scroll position. */
const SCROLL_ANCHORING = {disabled: true};

interface PanelListProps<Item>
  extends
    PanelSlots,
    Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  query: QueryStatus;
  emptyIcon: LucideIcon;
  emptyText: string;
}

/** The list beside or below a video, with its loading, error and empty states. */
export function PanelList<Item>({
  header,
  footer,
  query,
  emptyIcon: EmptyIcon,
  emptyText,
  ...listProps
}: PanelListProps<Item>) {
  return (
    <FlashList
      {...listProps}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={
        <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />}>
          <Card style={styles.empty}>
            <EmptyIcon
              size={28}
              strokeWidth={1.75}
              color={colors.textSecondary}
            />
            <Typography color="textSecondary" align="center">
              {emptyText}
            </Typography>
          </Card>
        </QueryBoundary>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: spacing.xxl},
  empty: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});
