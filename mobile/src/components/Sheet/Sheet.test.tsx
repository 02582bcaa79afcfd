import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { Text } from '../Text';
import { Sheet, SheetHost } from '.';

const page = (isOpen: boolean) => (
  <SheetHost>
    <Text>Behind</Text>
    {isOpen && (
      <Sheet title="Question" onClose={jest.fn()}>
        <Text>Sure?</Text>
      </Sheet>
    )}
  </SheetHost>
);

test('TalkBack cannot reach the screen behind an open sheet', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  render(page(true));
  expect(screen.queryByText('Behind')).toBeNull();
  screen.rerender(page(false));
  expect(screen.getByText('Behind')).toBeOnTheScreen();
  platform.restore();
});
