import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Dialog } from '@/components/ui/Dialog';
import { FieldError } from '@/components/ui/FieldError';
import { OverlayProvider } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { UiSettingsContext } from '@/lib/uiSettings';

const UI_SETTINGS = { isLargeText: false, labels: { close: 'Close' } };

function TestSheet({ children, ...sheetProps }) {
  return (
    <SafeAreaProvider>
      <UiSettingsContext value={UI_SETTINGS}>
        <OverlayProvider overlay={<Text>Toast</Text>}>
          <Sheet title="Districts" onClose={jest.fn()} {...sheetProps}>
            <Text>Xuhui</Text>
            {children}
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

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

function renderDialog(isOpen) {
  return <Dialog isOpen={isOpen} title="Discard?" confirm={{ label: 'Discard' }} />;
}

test('a sheet is dismissed only after the dialog inside it', async () => {
  const onClosed = jest.fn();
  await render(
    <TestSheet isOpen onClosed={onClosed}>
      {renderDialog(true)}
    </TestSheet>,
  );
  await screen.rerender(
    <TestSheet isOpen={false} onClosed={onClosed}>
      {renderDialog(true)}
    </TestSheet>,
  );
  await finishAnimations();
  expect(onClosed).not.toHaveBeenCalled();

  await screen.rerender(
    <TestSheet isOpen={false} onClosed={onClosed}>
      {renderDialog(false)}
    </TestSheet>,
  );

  expect(onClosed).toHaveBeenCalledTimes(1);
});

describe('scrolling to an error', () => {
  const { scrollTo } = ScrollView.prototype;
  const errors = (
    <>
      <FieldError message="Choose a reason" />
      <FieldError message="Add a photo" />
    </>
  );

  beforeEach(async () => {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 530, 300, 20));
    await render(
      <TestSheet isOpen submitCount={1}>
        {errors}
      </TestSheet>,
    );
    await finishAnimations();
  });

  test('errors that appear together scroll once', () => {
    expect(scrollTo.mock.calls).toEqual([[{ y: 400 }]]);
  });

  test('another submission scrolls to an unchanged error again', async () => {
    await screen.rerender(
      <TestSheet isOpen submitCount={2}>
        {errors}
      </TestSheet>,
    );
    await finishAnimations();

    expect(scrollTo).toHaveBeenCalledTimes(2);
  });
});
