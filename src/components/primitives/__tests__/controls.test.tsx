import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/primitives/Button';
import { OverlayHost } from '@/components/primitives/OverlayHost';
import { PrivateImage } from '@/components/primitives/PrivateImage';
import { SegmentedControl } from '@/components/primitives/SegmentedControl';
import { SliderRow } from '@/components/primitives/SliderRow';
import { Stepper } from '@/components/primitives/Stepper';
import { SwitchRow } from '@/components/primitives/SwitchRow';
import { ERROR_MESSAGES } from '@/constants/errorMessages';
import { pressButton } from '@test/support/userActions';

describe('Button', () => {
  test('ignores presses until an async handler settles', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    render(<Button label="Save" onPress={onPress} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('reports a rejection and then accepts another press', async () => {
    const onPress = jest.fn().mockRejectedValue(new Error('Write failed'));
    render(<Button label="Save" onPress={onPress} />, { wrapper: OverlayHost });

    await pressButton('Save');
    await pressButton('Save');

    expect(screen.getByText(ERROR_MESSAGES.unexpected)).toBeOnTheScreen();
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  test.each([{ isDisabled: true }, { isLoading: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    render(<Button label="Save" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

test('SwitchRow requests the opposite value', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Sign" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Sign', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('SegmentedControl requests the value of the pressed option', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'jpeg', label: 'JPEG' },
    { value: 'png', label: 'PNG' },
  ];
  render(<SegmentedControl label="Type" options={options} value="jpeg" onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'PNG', checked: false }));

  expect(onChange).toHaveBeenCalledWith('png');
});

test.each([
  { value: 1, name: 'Decrease count', expectedCalls: [] },
  { value: 1, name: 'Increase count', expectedCalls: [[2]] },
  { value: 10, name: 'Decrease count', expectedCalls: [[9]] },
  { value: 10, name: 'Increase count', expectedCalls: [] },
])('Stepper stays in range for $name at $value', async ({ value, name, expectedCalls }) => {
  const onChange = jest.fn();
  render(<Stepper label="count" value={value} min={1} max={10} onChange={onChange} />);

  await act(async () => fireEvent.press(screen.getByRole('button', { name })));

  expect(onChange.mock.calls).toEqual(expectedCalls);
});

describe('SliderRow', () => {
  async function renderSlider(value: number) {
    const onChange = jest.fn();
    render(
      <SliderRow title="Scale" value={value} min={0.5} max={1} step={0.05} onChange={onChange} />,
    );
    const slider = screen.getByRole('adjustable', { name: 'Scale' });
    await act(async () => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 220 } } }));
    return { slider, onChange };
  }

  test.each([
    [0.8, 'increment', 0.85],
    [0.8, 'decrement', 0.75],
    [1, 'increment', 1],
    [0.5, 'decrement', 0.5],
  ])('at %d, the %s action requests %d', async (value, actionName, expected) => {
    const { slider, onChange } = await renderSlider(value);

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  test('requests the nearest step once, when a drag ends', async () => {
    const { onChange } = await renderSlider(1);
    const events = [{ state: State.ACTIVE, x: 200 }, { x: 160 }, { x: 113 }, { state: State.END }];

    await act(async () => fireGestureHandler(getByGestureTestId('slider-pan'), events));

    expect(onChange.mock.calls).toEqual([[0.75]]);
  });
});

test('PrivateImage disables image caching', () => {
  render(<PrivateImage uri="file:///photo.jpg" accessibilityLabel="Photo" />);

  expect(screen.getByLabelText('Photo')).toHaveProp('cachePolicy', 'none');
});
