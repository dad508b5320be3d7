import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {sizes} from '../../styles/tokens';
import {IconButton} from './Button';
import {HeaderBar} from './HeaderBar';
import {Typography} from './Typography';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  actions?: ReactNode;
}

/** The header of a stacked screen, with the back button. */
export function ScreenHeader({title, subtitle, actions}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fontScale, isShort} = useLayout();
  // Read once: canGoBack() is also true for the first screen while another one covers it.
  const [hasBackButton] = useState(navigation.canGoBack);
  return (
    <HeaderBar actions={actions}>
      {hasBackButton && (
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.text}>
        <Typography
          role="heading"
          variant="title"
          numberOfLines={fontScale > 1 && !isShort ? 2 : 1}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, minHeight: sizes.control, justifyContent: 'center'},
});
