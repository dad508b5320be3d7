import {StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {colors} from '../../styles/tokens';
import {ListRow, type ListRowProps} from './ListRow';

const TRACK_COLORS = {false: colors.inactive, true: colors.success};

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  isDisabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          color={colors.textPrimary}
          thumbColor={colors.textPrimary}
          trackColor={TRACK_COLORS}
          ios_backgroundColor={colors.inactive}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the default is `flex-start`, which is the top of the row.
  switch: {alignSelf: 'center'},
});
