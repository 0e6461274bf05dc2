export const crash = {
  title: 'Something went wrong',
  message: 'Your saved entries are safe. Restart the app to get back to work.',
  restart: 'Restart',
};
