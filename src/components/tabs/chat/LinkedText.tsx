import {StyleSheet, Text} from 'react-native';
import {splitLinks} from '../../../../domain/chat/links';
import {useServices} from '../../../hooks/contexts';
import {useShowError} from '../../../hooks/useErrorText';
import {colors, type ColorName} from '../../../styles/tokens';
import {Typography} from '../../ui/Typography';

interface LinkedTextProps {
  text: string;
  linkColor?: ColorName;
  /** A link takes the touch, so an enclosing control does not receive a long press on it. */
  onLinkLongPress?(): void;
}

/** A member's text, whose web links open in the browser. */
export function LinkedText({
  text,
  linkColor = 'textLink',
  onLinkLongPress,
}: LinkedTextProps) {
  const {externalApps} = useServices();
  const showError = useShowError();
  return (
    <Typography>
      {splitLinks(text).map(({text: segmentText, url}, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            onPress={() => externalApps.openUrl(url).catch(showError)}
            onLongPress={onLinkLongPress}
            style={[styles.link, {color: colors[linkColor]}]}>
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Typography>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
