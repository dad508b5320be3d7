import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Table2 from 'lucide-react-native/icons/table-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AvailabilityGrid} from '../../../components/tabs/availability/AvailabilityGrid';
import {
  AvailabilitySheet,
  type AvailabilitySheetTarget,
} from '../../../components/tabs/availability/AvailabilitySheet';
import {Button, IconButton} from '../../../components/ui/Button';
import {EmptyState} from '../../../components/ui/EmptyState';
import {OfflineBanner} from '../../../components/ui/OfflineBanner';
import {QueryBoundary} from '../../../components/ui/QueryBoundary';
import {RejectedWritesBanner} from '../../../components/ui/RejectedWritesBanner';
import {Screen} from '../../../components/ui/Screen';
import {ScreenHeader} from '../../../components/ui/ScreenHeader';
import {usePlayers} from '../../../hooks/roster/usePlayers';
import {useGridColumns} from '../../../hooks/schedule/useGridColumns';
import {useLayout} from '../../../hooks/useLayout';

export function AvailabilityGridScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {gutter} = useLayout();
  const roster = usePlayers();
  const columns = useGridColumns();
  const [sheetTarget, setSheetTarget] =
    useState<AvailabilitySheetTarget | null>(null);
  const isRosterEmpty = roster.isSynced && roster.players.length === 0;
  return (
    <Screen>
      <ScreenHeader
        title={t('availability.grid.title')}
        subtitle={columns.monthsText}
        actions={
          <>
            <IconButton
              label={t('availability.grid.earlier')}
              icon={ChevronLeft}
              isDisabled={!columns.hasEarlier}
              onPress={columns.showEarlier}
            />
            <IconButton
              label={t('availability.grid.later')}
              icon={ChevronRight}
              isDisabled={!columns.hasLater}
              onPress={columns.showLater}
            />
          </>
        }
      />
      <OfflineBanner message={t('schedule.offline')} />
      <RejectedWritesBanner />
      <View style={[styles.content, {paddingHorizontal: gutter}]}>
        <QueryBoundary query={columns.query}>
          {isRosterEmpty || columns.events.length === 0 ? (
            <EmptyState
              icon={Table2}
              title={t('availability.grid.emptyTitle')}
              message={t('availability.grid.emptyMessage')}>
              <Button
                label={t(
                  isRosterEmpty ? 'roster.addPlayer' : 'schedule.addEvent',
                )}
                onPress={() =>
                  navigation.navigate(
                    isRosterEmpty ? 'PlayerForm' : 'EventForm',
                  )
                }
              />
            </EmptyState>
          ) : (
            <View style={[styles.grid, {maxWidth: columns.maxGridWidth}]}>
              <AvailabilityGrid
                roster={roster}
                events={columns.events}
                nameColumnWidth={columns.nameColumnWidth}
                onPressCell={setSheetTarget}
              />
            </View>
          )}
        </QueryBoundary>
      </View>
      <AvailabilitySheet target={sheetTarget} onChangeTarget={setSheetTarget} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  grid: {flex: 1, width: '100%', alignSelf: 'center'},
});
