import { screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../dev/testing/createTestApp';

describe('App', () => {
  it('shows the offline banner when the connection drops', async () => {
    const app = await createTestApp();
    await app.launch();

    await app.setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it("subscribes to the signed-in user's room", async () => {
    const app = await createTestApp();

    await app.launch();

    await waitFor(() =>
      expect(app.sockets.getSubscribedRooms()).toEqual(['user:traveller-1']),
    );
  });
});
