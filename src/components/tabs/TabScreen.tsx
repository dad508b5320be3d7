import {useNavigation} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTeam} from '../../hooks/contexts';
import {useKeyboardHeight} from '../../hooks/useKeyboardHeight';
import {useLayout} from '../../hooks/useLayout';
import {formatTeamSeason} from '../../i18n/teamText';
import {colors, sizes, spacing} from '../../styles/tokens';
import {Crest} from '../ui/Crest';
import {HeaderBar} from '../ui/HeaderBar';
import {OfflineBanner} from '../ui/OfflineBanner';
import {RejectedWritesBanner} from '../ui/RejectedWritesBanner';
import {Screen} from '../ui/Screen';
import {Touchable} from '../ui/Touchable';
import {Typography} from '../ui/Typography';
import {DiscardedScoresBanner} from './scoring/DiscardedScoresBanner';

function TeamSwitcher() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {team} = useTeam();
  return (
    <Touchable
      aria-label={t('common.switchTeam', {teamName: team.name})}
      onPress={() => navigation.navigate('TeamPicker')}
      style={styles.switcher}>
      <Crest name={team.name} color={team.color} />
      <View style={styles.shrinkable}>
        <View style={styles.nameRow}>
          <Typography
            variant="heading"
            numberOfLines={1}
            style={styles.shrinkable}>
            {team.name}
          </Typography>
          <View>
            <ChevronDown size={16} color={colors.textSecondary} />
          </View>
        </View>
        <Typography variant="secondary" color="textSecondary" numberOfLines={1}>
          {formatTeamSeason(t, team)}
        </Typography>
      </View>
    </Touchable>
  );
}

interface TabScreenProps {
  actions?: ReactNode;
  offlineMessage?: string;
  children?: ReactNode;
}

/** The frame of each tab: the team header, then the connection and write queue banners. */
export function TabScreen({actions, offlineMessage, children}: TabScreenProps) {
  const {isShort} = useLayout();
  // Above the keyboard, a phone in landscape has too little height for both the header and an input.
  const isHeaderHidden = useKeyboardHeight() > 0 && isShort;
  return (
    <Screen isAboveTabBar>
      <View collapsable={false} style={isHeaderHidden && styles.hidden}>
        <HeaderBar actions={actions}>
          <TeamSwitcher />
        </HeaderBar>
        <OfflineBanner message={offlineMessage} />
        <RejectedWritesBanner />
        <DiscardedScoresBanner />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  nameRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  shrinkable: {flexShrink: 1},
  hidden: {display: 'none'},
});
