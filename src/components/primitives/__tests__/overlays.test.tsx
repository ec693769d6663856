import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showConfirmation } from '@/components/primitives/dialogs/showConfirmation';
import { showMessageDialog } from '@/components/primitives/dialogs/showMessageDialog';
import { showOptionSheet } from '@/components/primitives/dialogs/showOptionSheet';
import { showTextPrompt } from '@/components/primitives/dialogs/showTextPrompt';
import { OverlayHost } from '@/components/primitives/OverlayHost';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { THEME_COLORS } from '@/constants/colors';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { TOAST_DURATIONS_MS } from '@/constants/motion';
import { HiddenContext } from '@/contexts/HiddenContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { showErrorToast, showToast } from '@/store/toastStore';
import { OperationCanceled } from '@/utils/errors';
import { pressButton, pressSystemBack } from '@test/support/userActions';

const showDeleteConfirmation = () =>
  showConfirmation({ title: 'Delete it?', confirmLabel: 'Delete' });
const showSortSheet = () =>
  showOptionSheet({ title: 'Sort by', options: [{ value: 'name', label: 'Name' }] });

/** Returns a mock that receives the overlay's result. */
function renderOverlay(openOverlay: () => Promise<unknown>) {
  const onResult = jest.fn();
  render(<Text>Screen content</Text>, { wrapper: OverlayHost });
  act(() => void openOverlay().then(onResult));
  return onResult;
}

describe('OverlayHost', () => {
  test('exposes only the topmost overlay to screen readers', () => {
    renderOverlay(showSortSheet);
    act(() => void showMessageDialog({ title: 'Backup finished' }));

    expect(screen.getByText('Backup finished')).toBeOnTheScreen();
    expect(screen.queryByText('Sort by')).toBeNull();
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test.each([
    { isHidden: false, expected: [['Sort by']] },
    { isHidden: true, expected: [] },
  ])('announces a title only while visible (isHidden=$isHidden)', ({ isHidden, expected }) => {
    render(
      <HiddenContext value={isHidden}>
        <OverlayHost>{null}</OverlayHost>
      </HiddenContext>,
    );

    act(() => void showSortSheet());

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(expected);
  });

  test('closes only the topmost overlay on Back', async () => {
    renderOverlay(showSortSheet);
    act(() => void showDeleteConfirmation());

    await pressSystemBack();

    expect(screen.queryByText('Delete it?')).toBeNull();
    expect(screen.getByText('Sort by')).toBeOnTheScreen();
  });

  test('renders a sheet in the theme of its caller', () => {
    render(
      <ThemeProvider preference="media">
        <Sheet title="Info" onClose={jest.fn()}>
          <Text>Details</Text>
        </Sheet>
      </ThemeProvider>,
      { wrapper: OverlayHost },
    );

    expect(screen.getByText('Details')).toHaveStyle({ color: THEME_COLORS.media.text });
  });
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Dismiss dialog', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const onResult = renderOverlay(showDeleteConfirmation);

  await pressButton(name);

  expect(onResult).toHaveBeenCalledWith(expected);
});

describe('option sheet', () => {
  test.each([
    ['Name', 'name'],
    ['Dismiss sheet', null],
  ])('pressing %s resolves to %s', async (name, expected) => {
    const onResult = renderOverlay(showSortSheet);

    await pressButton(name);

    expect(onResult).toHaveBeenCalledWith(expected);
  });

  test.each([
    { translationY: 200, velocityY: 0, isOpen: false },
    { translationY: 30, velocityY: 2000, isOpen: false },
    { translationY: 30, velocityY: 0, isOpen: true },
  ])('closes only after a long or fast drag: %j', async ({ isOpen, ...event }) => {
    renderOverlay(showSortSheet);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [{ ...event, state: State.END }]),
    );

    expect(screen.queryByText('Sort by') !== null).toBe(isOpen);
  });
});

describe('text prompt', () => {
  function renderPrompt(text: string, onSubmit = jest.fn()) {
    const validateName = (name: string) => (name.includes('/') ? 'Remove the slash.' : null);
    const onResult = renderOverlay(() =>
      showTextPrompt({
        title: 'Rename',
        label: 'Name',
        confirmLabel: 'Save',
        validate: validateName,
        onSubmit,
      }),
    );
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    return onResult;
  }

  test('resolves to the submitted text', async () => {
    const onResult = renderPrompt('Tax');

    await pressButton('Save');

    expect(onResult).toHaveBeenCalledWith('Tax');
  });

  test('shows a validation message instead of submitting', async () => {
    const onSubmit = jest.fn();
    renderPrompt('a/b', onSubmit);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Remove the slash.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('keeps the text and shows the cause when submission fails', async () => {
    renderPrompt('Tax', jest.fn().mockRejectedValue(new Error('Rename failed')));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGES.unexpected);
    expect(screen.getByDisplayValue('Tax')).toBeOnTheScreen();
  });

  test('closes on Back when the text is unchanged', async () => {
    const onResult = renderPrompt('');

    await pressSystemBack();

    expect(onResult).toHaveBeenCalledWith(null);
  });

  test.each([
    ['Keep editing', true],
    ['Discard', false],
  ])('asks before Back drops typed text: %s', async (name, isOpen) => {
    renderPrompt('Tax');

    await pressSystemBack();
    await pressButton(name);

    expect(screen.queryByDisplayValue('Tax') !== null).toBe(isOpen);
  });
});

describe('toasts', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    [{ tone: 'success' }, false],
    [{ tone: 'warning' }, true],
    [{ tone: 'error' }, true],
    [{ action: { label: 'Undo', onPress: jest.fn() } }, true],
  ] as const)('with status toasts off, %j is shown: %s', (options, isShown) => {
    render(<OverlayHost areStatusToastsEnabled={false}>{null}</OverlayHost>);

    act(() => showToast({ message: 'Result', ...options }));

    expect(screen.queryByText('Result') !== null).toBe(isShown);
  });

  test('keeps an error visible after a later status toast expires', () => {
    jest.useFakeTimers();
    render(<OverlayHost>{null}</OverlayHost>);
    act(() => showToast({ message: 'Storage is full', tone: 'error' }));
    act(() => showToast({ message: 'Photo encrypted' }));

    act(() => jest.advanceTimersByTime(TOAST_DURATIONS_MS.status));

    expect(screen.queryByText('Photo encrypted')).toBeNull();
    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  test('replaces a status toast with a later warning', () => {
    render(<OverlayHost>{null}</OverlayHost>);
    act(() => showToast({ message: 'Backup finished' }));

    act(() => showToast({ message: '1 file is damaged', tone: 'warning' }));

    expect(screen.queryByText('Backup finished')).toBeNull();
  });

  test('keeps an error that arrives in the background until the app returns', () => {
    jest.useFakeTimers();
    render(<OverlayHost>{null}</OverlayHost>);
    act(() => focusManager.setFocused(false));
    act(() => showToast({ message: 'Storage is full', tone: 'error' }));

    act(() => jest.advanceTimersByTime(TOAST_DURATIONS_MS.important));
    act(() => focusManager.setFocused(true));

    expect(screen.getByText('Storage is full')).toBeOnTheScreen();
  });

  test('runs the action and closes', async () => {
    const onPress = jest.fn();
    render(<OverlayHost>{null}</OverlayHost>);
    act(() => showToast({ message: 'Deleted', action: { label: 'Undo', onPress } }));

    await pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  test('shows nothing for a canceled operation', () => {
    render(<OverlayHost>{null}</OverlayHost>);

    act(() => showErrorToast(new OperationCanceled()));

    expect(screen.queryByText(/./)).toBeNull();
  });
});
