export const crash = {
  title: 'Coś się zacięło',
  message: 'Zapisane wpisy są bezpieczne. Uruchom aplikację ponownie, aby wrócić do pracy.',
  restart: 'Uruchom ponownie',
};
