import { render } from '@testing-library/react-native';

import { RedactingErrorBoundary } from './RedactingErrorBoundary';

function FailingScreen() {
  throw new RangeError('Score 250 EC');
}

test('a render error leaves the boundary without its message', () => {
  const app = (
    <RedactingErrorBoundary>
      <FailingScreen />
    </RedactingErrorBoundary>
  );

  expect(() => render(app)).toThrow(/^RangeError$/);
});
