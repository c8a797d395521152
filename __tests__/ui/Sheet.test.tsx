import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { UiSettingsContext } from '@/lib/uiSettings';

const UI_SETTINGS = { isLargeText: false, labels: { close: 'Close' } };

function TestSheet(sheetProps) {
  return (
    <SafeAreaProvider>
      <UiSettingsContext value={UI_SETTINGS}>
        <OverlayProvider overlay={<Text>Toast</Text>}>
          <Sheet title="Districts" onClose={jest.fn()} {...sheetProps}>
            <Text>Xuhui</Text>
          </Sheet>
        </OverlayProvider>
      </UiSettingsContext>
    </SafeAreaProvider>
  );
}

test('the system back button requests closing', async () => {
  const onClose = jest.fn();
  await render(<TestSheet isOpen onClose={onClose} />);

  await fireEvent(screen.getByLabelText('Districts'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet unmounts its content and calls onClosed', async () => {
  const onClosed = jest.fn();
  await render(<TestSheet isOpen onClosed={onClosed} />);
  expect(screen.getByText('Xuhui')).toBeOnTheScreen();

  await screen.rerender(<TestSheet isOpen={false} onClosed={onClosed} />);

  await waitFor(() => expect(onClosed).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('Xuhui')).toBeNull();
});

test('the overlay renders inside an open sheet', async () => {
  await render(<TestSheet isOpen />);

  expect(screen.getByLabelText('Districts')).toContainElement(screen.getByText('Toast'));
});
