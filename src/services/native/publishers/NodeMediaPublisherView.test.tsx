import {fireEvent, render, screen} from '@testing-library/react-native';
import {UIManager} from 'react-native';
import {createPublisherViewProps} from '../../../../tests/support/createPublisherViewProps';
import {NodeMediaPublisherView} from './NodeMediaPublisherView';

function renderPublisher(
  overrides?: Parameters<typeof createPublisherViewProps>[0],
) {
  const props = createPublisherViewProps(overrides);
  render(<NodeMediaPublisherView {...props} />);
  jest.runOnlyPendingTimers();
  return props;
}

function listNativeCommands() {
  return jest
    .mocked(UIManager.dispatchViewManagerCommand)
    .mock.calls.map(([, command]) => command);
}

function emitNativeEvent(code: number) {
  fireEvent(screen.root, 'change', {nativeEvent: {code, msg: ''}});
}

jest.useFakeTimers();

test('only previews while the target is null', () => {
  renderPublisher({target: null});

  expect(listNativeCommands()).toEqual(['startPreview']);
});

test('joins the ingest URL and the stream key with one slash', () => {
  renderPublisher();

  expect(screen.root.props.url).toBe('rtmps://ingest.example/rtmp/key');
});

test('does not send start with the render that sets the url', () => {
  renderPublisher({target: null});

  screen.rerender(<NodeMediaPublisherView {...createPublisherViewProps()} />);

  expect(listNativeCommands()).toEqual(['startPreview']);
});

test('does not start for a target that was removed during the start delay', () => {
  const props = createPublisherViewProps();
  render(<NodeMediaPublisherView {...props} />);

  screen.rerender(<NodeMediaPublisherView {...props} target={null} />);
  jest.runOnlyPendingTimers();

  expect(listNativeCommands()).toEqual(['startPreview']);
});

test('mutes without restarting the stream', () => {
  renderPublisher();

  screen.rerender(
    <NodeMediaPublisherView {...createPublisherViewProps({isMuted: true})} />,
  );

  expect(screen.root.props.volume).toBe(0);
  expect(listNativeCommands()).toEqual(['startPreview', 'start']);
});

test('stops when the target becomes null', () => {
  const props = renderPublisher();

  screen.rerender(<NodeMediaPublisherView {...props} target={null} />);

  expect(listNativeCommands()).toEqual(['startPreview', 'start', 'stop']);
});

test('reports code 2001 as connected', () => {
  const {onEvent} = renderPublisher();

  emitNativeEvent(2001);

  expect(onEvent).toHaveBeenCalledWith({type: 'connected'});
});

test.each([2002, 2003, 2005, 2006])(
  'reports repeats of code %i as one disconnection',
  code => {
    const {onEvent} = renderPublisher();

    emitNativeEvent(code);
    emitNativeEvent(code);

    expect(onEvent.mock.calls).toEqual([[{type: 'disconnected'}]]);
  },
);

test('stops the library when it starts to reconnect on its own', () => {
  renderPublisher();

  emitNativeEvent(2003);

  expect(listNativeCommands()).toEqual(['startPreview', 'start', 'stop']);
});
