import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput, View } from 'react-native';

import { renderScreen } from '../../../test';
import { ScrollContent } from './ScrollContent';

it('scrolls to the focused input after the layout has adapted to the keyboard', async () => {
  // The test renderer has neither layout nor a node tree.
  const input = { measureLayout: (_content, onMeasure) => onMeasure(0, 472) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  View.prototype.contains = () => true;
  const scrollTo = jest.fn();
  await renderScreen(() => <ScrollContent scrollViewRef={{ current: { scrollTo } }} />);
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));
  scrollTo.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});
