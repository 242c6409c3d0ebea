import { act, fireEvent, screen } from '@testing-library/react-native';

export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
