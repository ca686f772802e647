import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Sheet, Text } from '../..';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';

const api = setUpMockApi();

function SheetExample({ isDismissible = true }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        isDismissible={isDismissible}
        title="Title"
        onClose={() => setIsOpen(false)}
      >
        <Text>Content</Text>
      </Sheet>
    </>
  );
}

async function openSheet(props = {}) {
  await renderApp(api, { element: <SheetExample {...props} /> });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
}

it('shows its content when opened', async () => {
  await openSheet();

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('hides the screen below from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('closes with its close button', async () => {
  await openSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Content')).toBeNull();
});

it("closes with VoiceOver's escape gesture", async () => {
  await openSheet();

  fireEvent(screen.getByText('Content'), 'accessibilityEscape');

  expect(screen.queryByText('Content')).toBeNull();
});

it('disables its close button while not dismissible', async () => {
  await openSheet({ isDismissible: false });

  expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
});
