import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { Thread } from './Thread';

const CONTENT_HEIGHT = 2000;
const LIST_HEIGHT = 600;
const END_OFFSET = CONTENT_HEIGHT - LIST_HEIGHT;

const ThreadScreen = () => (
  <Thread
    items={[{ type: 'date', id: 'date', date: '2027-01-11' }]}
    neighborName="Marisol"
    isLoadingHistory={false}
    onStartReached={() => {}}
  />
);

const getList = () => screen.UNSAFE_getByType(FlashList);
const queryScrollButton = () => screen.queryByRole('button', { name: /latest/i });

function fireScroll(offset: number, listHeight: number) {
  fireEvent.scroll(getList(), {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: CONTENT_HEIGHT },
      layoutMeasurement: { height: listHeight },
    },
  });
}

beforeEach(async () => {
  await renderScreen(ThreadScreen);
  fireEvent(getList(), 'layout', { nativeEvent: { layout: { height: LIST_HEIGHT } } });
});

describe('Thread', () => {
  it('offers the latest message once the user has scrolled up', () => {
    fireScroll(END_OFFSET - LIST_HEIGHT, LIST_HEIGHT);
    expect(queryScrollButton()).toBeOnTheScreen();
  });

  it('keeps following when a scroll event reports a resize before the layout event', () => {
    fireScroll(END_OFFSET, LIST_HEIGHT / 3);
    expect(queryScrollButton()).not.toBeOnTheScreen();
  });
});
