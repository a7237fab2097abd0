import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { renderComponent } from '../../../dev/testing/renderComponent';
import { ConfirmSheet } from './ConfirmSheet';

async function confirmWith(onConfirm) {
  const onClose = jest.fn();
  renderComponent(
    <ConfirmSheet
      isOpen
      title="Leave?"
      confirmTitle="Leave"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));
  return { onClose };
}

test('closes once the action succeeds', async () => {
  const { onClose } = await confirmWith(async () => {});

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('stays open with the reason when the action fails', async () => {
  const { onClose } = await confirmWith(() => Promise.reject({ code: 'network_unavailable' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(onClose).not.toHaveBeenCalled();
});

test('calls onConfirmed only after iOS has dismissed the modal', async () => {
  const onConfirmed = jest.fn();
  function Owner() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <ConfirmSheet
        isOpen={isOpen}
        confirmTitle="Leave"
        onConfirmed={onConfirmed}
        onClose={() => setIsOpen(false)}
      />
    );
  }
  renderComponent(<Owner />);

  await userEvent.press(screen.getByRole('button', { name: 'Leave' }));
  await waitFor(() => expect(screen.queryByText('Leave')).not.toBeOnTheScreen(), { timeout: 9000 });
  expect(onConfirmed).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onConfirmed).toHaveBeenCalledTimes(1);
});
