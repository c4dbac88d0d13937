import { fireEvent, render, screen } from '@testing-library/react-native';
import { SheetPanel } from '../../../src/components/common/SheetPanel';

async function dragHeader(distance) {
  const onClose = jest.fn();
  render(<SheetPanel title="Filters" onClose={onClose} />);
  const title = await screen.findByText('Filters');
  fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 300 } });
  fireEvent(title, 'responderRelease', {
    nativeEvent: { pageY: 300 + distance },
  });
  return onClose;
}

it('closes after a long drag down', async () => {
  expect(await dragHeader(120)).toHaveBeenCalledTimes(1);
});

it.each([20, -120])('stays open after a drag of %i points', async distance => {
  expect(await dragHeader(distance)).not.toHaveBeenCalled();
});
