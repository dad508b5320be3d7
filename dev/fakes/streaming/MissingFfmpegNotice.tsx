import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Typography} from '../../../src/components/ui/Typography';
import {colors, spacing} from '../../../src/styles/tokens';
import {getServerUrl} from '../../config';
import type {EncoderStatus} from './encoderProtocol';

async function fetchEncoderStatus(): Promise<EncoderStatus> {
  return (await fetch(`${getServerUrl('encoder')}/status`)).json();
}

/** Covers the dev camera if the encoder server has no ffmpeg. */
export function MissingFfmpegNotice() {
  const [status, setStatus] = useState<EncoderStatus | null>(null);
  useEffect(() => {
    fetchEncoderStatus().then(setStatus, error =>
      console.warn(`encoder status is unknown: ${error}`),
    );
  }, []);
  if (!status || status.hasFfmpeg) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      <Typography variant="title" align="center">
        Streaming needs ffmpeg.
      </Typography>
      <Typography color="textSecondary" align="center">
        Install it on the computer that runs the dev servers.
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
});
