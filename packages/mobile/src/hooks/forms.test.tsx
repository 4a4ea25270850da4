import { renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { flushRequests, getCurrentRoute, renderScreen } from '../../test';
import { BackButton, Button, ErrorNotice, FormTextField } from '../components';
import { useClientId, useDiscardConfirmation, useServerError } from '.';

function renderForm(serverError?: object) {
  return renderScreen(function FormScreen() {
    const form = useForm({ defaultValues: { firstName: '' } });
    const { formError, showServerError } = useServerError(form, { name: 'firstName' });
    const { allowRemoval } = useDiscardConfirmation(form.formState.isDirty);
    const submitForm = form.handleSubmit(() =>
      serverError ? showServerError(serverError) : allowRemoval(),
    );
    return (
      <>
        <BackButton />
        <FormTextField control={form.control} name="firstName" label="First name" />
        <ErrorNotice message={formError} />
        <Button label="Save" onPress={submitForm} />
      </>
    );
  });
}

const getInput = () => screen.getByLabelText('First name');
const getButton = (name: string) => screen.getByRole('button', { name });

describe('useServerError', () => {
  it.each(['firstName', 'name'])(
    'attaches an error of the API field %s to its input',
    async field => {
      const { user } = await renderForm({ status: 422, message: 'Too short', field });
      await user.press(getButton('Save'));
      expect(getInput()).toHaveProp('accessibilityHint', 'Too short');
    },
  );

  it('reports an error of an unknown field as the form error', async () => {
    const { user } = await renderForm({ status: 422, message: 'Invalid', field: 'homeLat' });
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent('Invalid');
  });

  it('keeps the input after a timeout', async () => {
    const { user } = await renderForm({ status: 'timeout' });
    await user.type(getInput(), 'José');
    await user.press(getButton('Save'));
    expect(getInput()).toHaveDisplayValue('José');
  });
});

describe('useDiscardConfirmation', () => {
  it('does not ask when the form is unchanged', async () => {
    const { platform, user } = await renderForm();
    await user.press(getButton('Back'));
    expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  });

  it.each([
    [true, 'Tabs'],
    [false, 'Subject'],
  ])('with the confirmation %s, ends on the route %s', async (isConfirmed, expected) => {
    const { platform, user } = await renderForm();
    platform.dialogs.confirm.mockResolvedValue(isConfirmed);
    await user.type(getInput(), 'A');
    await user.press(getButton('Back'));
    await flushRequests();
    expect(getCurrentRoute()?.name).toBe(expected);
  });

  it('does not ask after allowRemoval', async () => {
    const { platform, user } = await renderForm();
    await user.type(getInput(), 'A');
    await user.press(getButton('Save'));
    await user.press(getButton('Back'));
    expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  });
});

describe('useClientId', () => {
  it('returns the same UUID on every render', () => {
    const { result, rerender } = renderHook(useClientId);
    const clientId = result.current;
    rerender(undefined);
    expect(result.current).toBe(clientId);
  });
});
