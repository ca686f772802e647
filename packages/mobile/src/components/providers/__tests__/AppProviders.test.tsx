import { useMutation } from '@tanstack/react-query';
import { Button } from '../..';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import { useTheme } from '../../../theme';

const api = setUpMockApi();

it('renders the first frame in the stored theme', async () => {
  const recordScheme = jest.fn();
  function ThemeProbe() {
    recordScheme(useTheme().colorScheme);
    return null;
  }

  await renderApp(api, {
    element: <ThemeProbe />,
    seedStores: stores => stores.preferences.setState({ theme: 'dark' }),
  });

  expect(recordScheme).toHaveBeenNthCalledWith(1, 'dark');
});

it('does not send an offline mutation when the connection returns', async () => {
  const sendPayment = jest.fn().mockRejectedValue(new Error('Network Error'));
  function PayButton() {
    const { mutate } = useMutation({ mutationFn: sendPayment });
    return <Button label="Pay" onPress={mutate} />;
  }
  const app = await renderApp(api, {
    element: <PayButton />,
    phone: { isOnline: false },
  });
  await pressButton('Pay');
  sendPayment.mockClear();

  await app.updatePhone({ isOnline: true });

  expect(sendPayment).not.toHaveBeenCalled();
});
