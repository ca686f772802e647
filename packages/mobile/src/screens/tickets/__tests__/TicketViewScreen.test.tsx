import { fireEventAsync, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createId, createUser } from '../../../../test/fixtures';
import { setUpMockApi } from '../../../../test/mockApi';
import { renderApp } from '../../../../test/renderApp';
import { createTicket } from '../../../../test/ticketFixtures';
import { pressButton } from '../../../../test/userActions';

jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));

const api = setUpMockApi();

function renderTicketView(tickets = [createTicket()]) {
  return renderApp(api, {
    user: createUser(),
    tab: 'Tickets',
    route: 'TicketView',
    params: { ticketId: tickets[0].id },
    phone: { isOnline: false },
    seedStores: stores => stores.tickets.setState({ tickets }),
  });
}

it('counts down without rendering the QR code again', async () => {
  const app = await renderTicketView();
  jest.mocked(QRCode).mockClear();

  await app.advanceTime(1000);

  expect(screen.getByRole('timer')).toHaveTextContent('59:59');
  expect(QRCode).not.toHaveBeenCalled();
});

it("shows the phone's time in the band", async () => {
  const app = await renderTicketView();

  await app.advanceTime(7000);

  expect(screen.getByTestId('validity-band')).toHaveTextContent(/09:41:07/);
});

it('replaces the QR code when the ticket expires on screen', async () => {
  const app = await renderTicketView();

  await app.advanceTime(3_601_000);

  expect(screen.getByText('Not valid')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^QR code/)).toBeNull();
});

it('keeps the display on until the ticket is closed', async () => {
  const { device } = await renderTicketView();

  await pressButton('Close');

  expect(device.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
});

it('pages through the tickets of the same order only', async () => {
  await renderTicketView([
    createTicket(),
    createTicket({ id: createId(121) }),
    createTicket({ id: createId(122), orderId: createId(112) }),
  ]);
  const pageSize = { width: 750, height: 800 };

  await fireEventAsync.scroll(screen.getByTestId('ticket-pager'), {
    nativeEvent: {
      contentOffset: { x: 750, y: 0 },
      contentSize: { ...pageSize, width: 1500 },
      layoutMeasurement: pageSize,
    },
  });

  expect(screen.getByText('Ticket 2 of 2')).toBeOnTheScreen();
});
