import {useEffect, useRef} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {createId} from '../../../src/services/createId';
import type {PublisherViewProps} from '../../../src/services/streaming/StreamPublisher';
import {getServerUrl} from '../../config';
import {
  ENCODER_POLL_INTERVAL_MS,
  type EncoderRequest,
  type EncoderResponse,
} from './encoderProtocol';
import {MissingFfmpegNotice} from './MissingFfmpegNotice';

const PREVIEW_SOURCE = {uri: `${getServerUrl('encoder')}/preview.png`};

/** Runs one connection attempt on the encoder server, until the returned function is called. */
function startPublishing(
  streamKey: string,
  getProps: () => PublisherViewProps,
) {
  const sessionUrl = `${getServerUrl('encoder')}/sessions/${createId()}`;
  let sentOverlay: string | null | undefined;
  let isStopped = false;

  async function pollEncoder(): Promise<EncoderResponse> {
    const {
      overlayPngBase64,
      videoSettings: {width, height},
    } = getProps();
    const request: EncoderRequest = {
      streamKey,
      width,
      height,
      ...(overlayPngBase64 !== sentOverlay && {overlayPngBase64}),
    };
    sentOverlay = overlayPngBase64;
    const response = await fetch(sessionUrl, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(request),
    });
    return response.json();
  }

  function reportEvents(events: EncoderResponse) {
    if (isStopped) {
      return;
    }
    const {onEvent, videoSettings} = getProps();
    events.forEach(publisherEvent => onEvent(publisherEvent));
    // Loopback limits no bitrate, and that of the small test picture would read as a weak connection.
    onEvent({
      type: 'bitrateMeasured',
      bitrateKbps: videoSettings.maxBitrateKbps,
    });
  }

  async function runSession() {
    while (!isStopped) {
      reportEvents(await pollEncoder());
      await new Promise(resolve =>
        setTimeout(resolve, ENCODER_POLL_INTERVAL_MS),
      );
    }
    await fetch(sessionUrl, {method: 'DELETE'});
  }

  runSession().catch(() => reportEvents([{type: 'disconnected'}]));
  return () => {
    isStopped = true;
  };
}

/**
 * Shows a drawn pitch, which the encoder server publishes with the overlay. `target.ingestUrl` is
 * ignored: video goes only to the loopback ingest.
 */
export function DevPublisherView(props: PublisherViewProps) {
  const {style, target, overlayPngBase64, zoomFactor, cameraFacing} = props;
  const streamKey = target?.streamKey;
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  useEffect(
    () =>
      streamKey
        ? startPublishing(streamKey, () => propsRef.current)
        : undefined,
    [streamKey],
  );

  const transform = [
    {scale: zoomFactor},
    {scaleX: cameraFacing === 'front' ? -1 : 1},
  ];
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={PREVIEW_SOURCE}
        style={[StyleSheet.absoluteFill, {transform}]}
      />
      {overlayPngBase64 ? (
        <Image
          testID="publishedOverlay"
          source={{uri: `data:image/png;base64,${overlayPngBase64}`}}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      <MissingFfmpegNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
