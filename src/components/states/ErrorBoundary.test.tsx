import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

it('renders its children again after Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );
  isBroken = false;

  fireEvent.press(await screen.findByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
