import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

jest.useFakeTimers();

function NameList({names}: {names: string[]}) {
  return (
    <FlashList data={names} renderItem={({item}) => <Text>{item}</Text>} />
  );
}

// This fails without the file in patches/. Remove both once a FlashList release passes it.
test('FlashList ignores a layout event of a row that was just removed', () => {
  render(<NameList names={['Maya', 'Noor']} />);
  const [lastCell] = screen.root.findAll(
    ({props}) => props.index === 1 && 'onLayout' in props,
  );
  const handleLayout = lastCell?.props.onLayout;

  screen.rerender(<NameList names={['Maya']} />);

  expect(() =>
    handleLayout({nativeEvent: {layout: {width: 100, height: 100}}}),
  ).not.toThrow();
});
