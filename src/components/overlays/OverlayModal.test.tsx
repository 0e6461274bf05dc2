import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform, Text } from 'react-native';

import { OverlayModal } from './OverlayModal';

function renderOverlay(onClose = jest.fn()) {
  render(
    <OverlayModal label="Dawka" onClose={onClose}>
      <Text>Treść</Text>
    </OverlayModal>,
  );
}

test('opening hides the keyboard of the screen behind', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay();

  expect(dismiss).toHaveBeenCalled();
});

test("the platform's dismiss gesture closes the overlay", () => {
  const onClose = jest.fn();
  renderOverlay(onClose);

  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  fireEvent(screen.getByText('Treść'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
