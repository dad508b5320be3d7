import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Text} from 'react-native';
import type {
  EmbedCommand,
  VideoWebViewProps,
} from '../../src/services/video/VideoWebView';

/**
 * Shows the player's state as text, such as "Playing video000001 from 40 s" or "Paused". A test sends
 * an EmbedEvent with `fireEvent(element, 'event', embedEvent)`.
 */
export function TestVideoWebView({
  embedUrl,
  label,
  onEvent,
  ref,
}: VideoWebViewProps) {
  const {pathname, searchParams} = new URL(embedUrl);
  const playbackId = searchParams.get('href') ?? pathname.split('/').pop();
  const [lastCommand, sendCommand] = useState<EmbedCommand>({
    type: 'playFrom',
    positionSec: Number(searchParams.get('start') ?? searchParams.get('t')),
  });
  const reportReady = useEffectEvent(() => onEvent({type: 'ready'}));

  useImperativeHandle(ref, () => ({sendCommand}));
  useEffect(() => reportReady(), []);

  return (
    <Text aria-label={label}>
      {lastCommand.type === 'pause'
        ? 'Paused'
        : `Playing ${playbackId} from ${lastCommand.positionSec} s`}
    </Text>
  );
}
