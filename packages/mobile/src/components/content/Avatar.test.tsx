import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { API_URL, renderScreen } from '../../../test';
import { Avatar } from './Avatar';

describe('Avatar', () => {
  it('loads the photo from the API URL', async () => {
    await renderScreen(() => <Avatar user={{ firstName: 'Ana', photoUrl: '/photos/1?s=a' }} />);
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: `${API_URL}/photos/1?s=a` });
  });

  it('shows the uppercase initial', async () => {
    await renderScreen(() => <Avatar user={{ firstName: 'ángel' }} />);
    expect(screen.getByText('Á', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('labels a null user as a former member', async () => {
    await renderScreen(() => <Avatar user={null} />);
    expect(screen.getByLabelText('Former member')).toBeOnTheScreen();
  });
});
